const SendToDevice = () => null;

export default SendToDevice;
