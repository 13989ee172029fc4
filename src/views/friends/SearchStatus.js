import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_USERNAME_LENGTH } from '../../../functions/shared/limits.js';
import { formatUsername } from '../../text/bidi';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import Icon from '../components/Icon';
import SectionHeader from '../components/SectionHeader';
import SkeletonList from '../components/SkeletonList';
import Text from '../components/Text';
import useLayoutDirection from '../hooks/useLayoutDirection';

const ICON_BY_STATUS = {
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
  if (status === 'idle') {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('friends.search.idle.title')}
        description={t('friends.search.idle.description')}
      />
    );
  }
  // These states appear during typing, when the keyboard would cover the text of an `EmptyState`.
  return (
    <View aria-live="polite" style={styles.message}>
      <Icon name={ICON_BY_STATUS[status]} size={40} color="primary" />
      <Text variant="rowTitle" style={styles.text}>
        {t(`friends.search.${status}.title`)}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {t(`friends.search.${status}.description`, {
          username: usernamePrefix && formatUsername(usernamePrefix, direction),
          maxLength: MAX_USERNAME_LENGTH,
        })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 4, padding: 24 },
  text: { maxWidth: '100%', textAlign: 'center' },
});

export default SearchStatus;
