const StreamWarningBanner = () => null;

export default StreamWarningBanner;
