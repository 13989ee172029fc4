import { useEffect, useState } from 'react';

import { useServices } from '../../AppContext';
import { parseProfileLink } from '../../text/profileLink';
import { useShowError } from '../components/ToastProvider';
import ProfileSheet from './ProfileSheet';

/** Opens the profile of a tillthen:// link. A link waits until `isReady`, the end of onboarding. */
const ProfileLinkHandler = ({ isReady }) => {
  const { links } = useServices();
  const showError = useShowError();
  const [link, setLink] = useState(null);

  useEffect(() => {
    const receiveUrl = url => url && setLink(parseProfileLink(url));
    links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  useEffect(() => {
    if (isReady && link?.reason) {
      showError(link);
      setLink(null);
    }
  }, [isReady, link, showError]);

  return isReady ? (
    <ProfileSheet userId={link?.userId ?? null} isFromLink onClose={() => setLink(null)} />
  ) : null;
};

export default ProfileLinkHandler;
