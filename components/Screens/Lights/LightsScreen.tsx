const LightsScreen = () => null;

export default LightsScreen;
