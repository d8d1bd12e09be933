const LightCallChips = () => null;

export default LightCallChips;
