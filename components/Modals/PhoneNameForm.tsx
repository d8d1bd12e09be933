const PhoneNameForm = () => null;

export default PhoneNameForm;
