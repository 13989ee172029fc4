import { useTranslation } from 'react-i18next';

import useErrorText from '../hooks/useErrorText';
import EmptyState from './EmptyState';

/** Shows the cause of a failed load, `{ reason }`, and a retry button. */
const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      description={getErrorText(error)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
};

export default ErrorState;
