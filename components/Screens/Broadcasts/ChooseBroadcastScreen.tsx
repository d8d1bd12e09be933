const ChooseBroadcastScreen = () => null;

export default ChooseBroadcastScreen;
