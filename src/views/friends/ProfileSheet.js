const ProfileSheet = () => null;

export default ProfileSheet;
