const NewBroadcast = () => null;

export default NewBroadcast;
