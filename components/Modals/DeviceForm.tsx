const DeviceForm = () => null;

export default DeviceForm;
