const TemplateForm = () => null;

export default TemplateForm;
