import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SECOND_MS } from '../../time/durations';
import { getUnlockAt } from '../../time/lockRange';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import useServerTime from '../hooks/useServerTime';
import DurationPresets from './DurationPresets';
import DurationWheels from './DurationWheels';
import ModeTabs from './ModeTabs';
import UnlockSummary from './UnlockSummary';
import UnlockTimeWheels from './UnlockTimeWheels';
import { clampToRange, DURATION_RANGE, floorToMinute, getUnlockTimeRange } from './wheelColumns';

const LockTimePicker = ({ initialLock, confirmLabel, onConfirm }) => {
  const nowMs = useServerTime(floorToMinute);
  const [mode, setMode] = useState('unlockAt' in initialLock ? 'unlockTime' : 'duration');
  const [chosenUnlockAt, setChosenUnlockAt] = useState(getUnlockAt(initialLock, nowMs));
  const [durationMs, setDurationMs] = useState(chosenUnlockAt - nowMs);

  const isDuration = mode === 'duration';
  // As time passes, an exact time that becomes too near moves to the earliest allowed one.
  const unlockAt = isDuration
    ? nowMs + durationMs
    : clampToRange(chosenUnlockAt, getUnlockTimeRange(nowMs));

  const selectDuration = nextDurationMs => {
    setDurationMs(nextDurationMs);
    setMode('duration');
  };

  const selectMode = nextMode => {
    setChosenUnlockAt(unlockAt);
    setDurationMs(clampToRange(floorToMinute(unlockAt) - nowMs, DURATION_RANGE));
    setMode(nextMode);
  };

  const confirm = () =>
    onConfirm(isDuration ? { lockDurationSec: durationMs / SECOND_MS } : { unlockAt });

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <DurationPresets selectedMs={isDuration ? durationMs : null} onSelect={selectDuration} />
        <ModeTabs selectedMode={mode} onSelect={selectMode} />
        {isDuration ? (
          <DurationWheels durationMs={durationMs} onChange={setDurationMs} />
        ) : (
          <UnlockTimeWheels unlockAt={unlockAt} nowMs={nowMs} onChange={setChosenUnlockAt} />
        )}
        <UnlockSummary unlockAt={unlockAt} nowMs={nowMs} />
      </ScrollView>
      <Button label={confirmLabel} onPress={confirm} style={styles.button} />
    </>
  );
};

/** `lock`, and the argument of `onConfirm`, are `{ lockDurationSec }` or `{ unlockAt }`. */
const LockTimeSheet = ({ isOpen, lock, confirmLabel, onConfirm, onClose }) => {
  const { t } = useTranslation();

  const confirmAndClose = nextLock => {
    onClose();
    return onConfirm(nextLock);
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={t('composer.picker.title')}
      isScrollable={false}
      onClose={onClose}>
      <LockTimePicker
        initialLock={lock}
        confirmLabel={confirmLabel ?? t('composer.picker.confirm')}
        onConfirm={confirmAndClose}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16 },
  button: { marginHorizontal: 16, marginTop: 12 },
});

export default LockTimeSheet;
