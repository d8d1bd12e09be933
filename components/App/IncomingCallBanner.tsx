const IncomingCallBanner = () => null;

export default IncomingCallBanner;
