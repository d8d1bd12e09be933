const TallyScreen = () => null;

export default TallyScreen;
