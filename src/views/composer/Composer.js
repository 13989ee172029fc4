const Composer = () => null;

export default Composer;
