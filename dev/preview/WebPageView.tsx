const WebPageView = () => null;

export default WebPageView;
