const ConnectPlatform = () => null;

export default ConnectPlatform;
