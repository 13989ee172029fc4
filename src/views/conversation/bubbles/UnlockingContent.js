import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import Text from '../../components/Text';
import CoverLayout, { COVER_RING_SIZE, CoverHeadline } from './CoverLayout';
import { getBubbleColors } from './getBubbleColors';
import RevealRing from './RevealRing';

const ICON_BY_STATUS = { offline: 'cloud-off-outline', failed: 'alert-outline' };

/** The inside of a locked bubble between zero and the end of its reveal. */
const UnlockingContent = ({ status, isOwn, title, progress }) => {
  const { t } = useTranslation();
  const { text, accent } = getBubbleColors({ isOwn, isLocked: true });

  if (status === 'opening') {
    return (
      <CoverLayout
        isOwn={isOwn}
        ring={<RevealRing progress={progress} color={accent} />}
        title={title}
        caption={t('conversation.cover.opening')}>
        <CoverHeadline color={text}>{t('conversation.cover.unlocked')}</CoverHeadline>
      </CoverLayout>
    );
  }

  const ring = (
    <ProgressRing progress={1} size={COVER_RING_SIZE} color={accent}>
      <Icon name={ICON_BY_STATUS[status]} size={22} color={accent} />
    </ProgressRing>
  );
  return (
    <CoverLayout isOwn={isOwn} ring={ring} title={title}>
      <Text color={text}>{t(`conversation.cover.${status}`)}</Text>
    </CoverLayout>
  );
};

export default UnlockingContent;
