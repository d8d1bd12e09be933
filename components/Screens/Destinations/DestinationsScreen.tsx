const DestinationsScreen = () => null;

export default DestinationsScreen;
