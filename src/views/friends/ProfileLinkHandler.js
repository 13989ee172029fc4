const ProfileLinkHandler = () => null;

export default ProfileLinkHandler;
