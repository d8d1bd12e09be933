const SwitcherScreen = () => null;

export default SwitcherScreen;
