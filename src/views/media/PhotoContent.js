const PhotoContent = () => null;

export default PhotoContent;
