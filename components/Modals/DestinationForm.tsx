const DestinationForm = () => null;

export default DestinationForm;
