const BroadcastReadyScreen = () => null;

export default BroadcastReadyScreen;
