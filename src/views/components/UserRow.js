import { formatUsername } from '../../text/bidi';
import useLayoutDirection from '../hooks/useLayoutDirection';
import useProfile from '../hooks/useProfile';
import Avatar from './Avatar';
import ListRow from './ListRow';

/** A `ListRow` with a user's avatar, display name and username. */
const UserRow = ({ userId, ...props }) => {
  const profile = useProfile(userId);
  const direction = useLayoutDirection();

  return (
    <ListRow
      avatar={<Avatar emoji={profile?.emoji} colorSeed={userId} />}
      title={profile?.displayName ?? '…'}
      subtitle={profile?.username && formatUsername(profile.username, direction)}
      {...props}
    />
  );
};

export default UserRow;
