import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../redux/connection/connectionSlice';
import Notice from './Notice';

const OfflineNotice = () => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Notice tone="neutral" icon="cloud-off-outline" text={t('common.offline')} />
  );
};

export default OfflineNotice;
