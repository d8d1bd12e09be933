const LightForm = () => null;

export default LightForm;
