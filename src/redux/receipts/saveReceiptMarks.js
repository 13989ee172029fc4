import { saveReceiptTime } from '../../firebase/receipts';
import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { getUserStorage } from '../storage/scopedStorage';
import { watchState } from '../watchState';
import { receiptMarkSaved, receiptsMarked, selectUnsavedMarksByKey } from './receiptMarksSlice';

const STORAGE_NAME = 'receiptMarks';

/**
 * Writes each receipt mark to the server. Firestore's own write queue ends with the process, so
 * unsaved marks are also kept on the device and written again after a restart.
 */
export const saveReceiptMarks =
  () =>
  (dispatch, getState, { services, firebase }) => {
    const userStorage = getUserStorage(services, selectUserId(getState()));
    let isStopped = false;

    const saveMark = async mark => {
      const { conversationId, receiptId, fieldName } = mark;
      await saveReceiptTime(firebase, { conversationId, id: receiptId }, fieldName);
      if (!isStopped) {
        dispatch(receiptMarkSaved(mark));
      }
    };

    const handleChange = (marksByKey, previousMarksByKey) => {
      userStorage.write(STORAGE_NAME, Object.values(marksByKey));
      Object.keys(marksByKey)
        .filter(key => !(key in previousMarksByKey))
        .forEach(key => saveMark(marksByKey[key]));
    };

    userStorage.read(STORAGE_NAME).then(marks => {
      if (!isStopped && Array.isArray(marks)) {
        dispatch(receiptsMarked(marks));
      }
    });
    return combineStopFunctions([
      dispatch(watchState(selectUnsavedMarksByKey, handleChange)),
      () => (isStopped = true),
    ]);
  };
