const TallyOptionsScreen = () => null;

export default TallyOptionsScreen;
