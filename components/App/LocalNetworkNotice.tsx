const LocalNetworkNotice = () => null;

export default LocalNetworkNotice;
