import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { createReport } from '../../redux/reports/reportThunks';
import Sheet from '../components/Sheet';
import { useShowToast } from '../components/ToastProvider';
import useProfile from '../hooks/useProfile';
import useRetainedValue from '../hooks/useRetainedValue';
import ReportForm from './ReportForm';

/**
 * Open while `target`, `{ userId, conversationId?, messageId? }`, is set. An unsent form is
 * restored when the sheet reopens for the same target.
 */
const ReportSheet = ({ target, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const userId = useRetainedValue(target?.userId);
  const targetId = useRetainedValue(target && (target.messageId ?? target.userId));
  const profile = useProfile(userId);
  const draftsByTargetId = useRef(new Map()).current;
  const targetType = targetId === userId ? 'user' : 'message';

  const submit = async values => {
    await dispatch(createReport({ ...target, ...values }));
    draftsByTargetId.delete(targetId);
    onClose();
    showToast(t('friends.report.sent'));
  };

  return (
    <Sheet
      isOpen={Boolean(target)}
      title={t(`friends.report.${targetType}.title`, { name: profile?.displayName ?? '' })}
      onClose={onClose}>
      <ReportForm
        key={targetId}
        description={t(`friends.report.${targetType}.description`)}
        initialValues={draftsByTargetId.get(targetId)}
        onChange={values => draftsByTargetId.set(targetId, values)}
        onSubmit={submit}
      />
    </Sheet>
  );
};

export default ReportSheet;
