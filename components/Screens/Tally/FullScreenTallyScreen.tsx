const FullScreenTallyScreen = () => null;

export default FullScreenTallyScreen;
