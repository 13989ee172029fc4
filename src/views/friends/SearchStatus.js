import { useTranslation } from 'react-i18next';

import { MAX_USERNAME_LENGTH } from '../../../functions/shared/limits.js';
import { formatUsername } from '../../text/bidi';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import SectionHeader from '../components/SectionHeader';
import SkeletonList from '../components/SkeletonList';
import useLayoutDirection from '../hooks/useLayoutDirection';

const ICON_BY_STATUS = {
  idle: 'account-search-outline',
  invalid: 'at',
  offline: 'cloud-off-outline',
  done: 'account-question-outline',
};

/** Explains why `search`, the result of `useUserSearch`, has no users to show. */
const SearchStatus = ({ search: { status, usernamePrefix, error, retry } }) => {
  const { t } = useTranslation();
  const direction = useLayoutDirection();

  if (status === 'loading') {
    return (
      <>
        <SectionHeader title={t('friends.search.results')} />
        <SkeletonList rowCount={3} />
      </>
    );
  }
  if (status === 'failed') {
    return <ErrorState error={error} onRetry={retry} />;
  }
  return (
    <EmptyState
      icon={ICON_BY_STATUS[status]}
      title={t(`friends.search.${status}.title`)}
      description={t(`friends.search.${status}.description`, {
        username: usernamePrefix && formatUsername(usernamePrefix, direction),
        maxLength: MAX_USERNAME_LENGTH,
      })}
    />
  );
};

export default SearchStatus;
