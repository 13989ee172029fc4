import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../AppContext';
import { getDayDifference } from '../../time/calendar';
import LeftToRightRow from '../components/LeftToRightRow';
import useTimeFormatter from '../hooks/useTimeFormatter';
import Wheel from './Wheel';
import { getUnlockTimeColumns } from './wheelColumns';
import WheelGroup from './WheelGroup';

const padNumber = number => String(number).padStart(2, '0');

const getHours = timeMs => new Date(timeMs).getHours();

const UnlockTimeWheels = ({ unlockAt, nowMs, onChange }) => {
  const { t, i18n } = useTranslation();
  const { formatDay } = useTimeFormatter();
  const uses24HourClock = useServices().device.uses24HourClock();
  const { days, hours, minutes, halfDays } = getUnlockTimeColumns(unlockAt, nowMs);

  const formatDayOption = timeMs =>
    getDayDifference(timeMs, nowMs) <= 1
      ? formatDay(timeMs, nowMs)
      : t('composer.picker.weekday', {
          weekday: new Date(timeMs).toLocaleDateString(i18n.language, { weekday: 'short' }),
          day: new Date(timeMs).getDate(),
        });

  const formatHourOption = timeMs =>
    uses24HourClock ? padNumber(getHours(timeMs)) : String(getHours(timeMs) % 12 || 12);

  return (
    <WheelGroup>
      <Wheel
        label={t('composer.picker.day')}
        options={days}
        formatOption={formatDayOption}
        onChange={onChange}
        flex={2}
      />
      <LeftToRightRow style={styles.clock}>
        <Wheel
          label={t('composer.picker.hour')}
          options={hours}
          formatOption={formatHourOption}
          onChange={onChange}
        />
        <Wheel
          label={t('composer.picker.minute')}
          options={minutes}
          formatOption={timeMs => padNumber(new Date(timeMs).getMinutes())}
          onChange={onChange}
        />
      </LeftToRightRow>
      {!uses24HourClock && (
        <Wheel
          label={t('composer.picker.halfDay')}
          options={halfDays}
          formatOption={timeMs => t(`composer.picker.${getHours(timeMs) < 12 ? 'am' : 'pm'}`)}
          onChange={onChange}
        />
      )}
    </WheelGroup>
  );
};

const styles = StyleSheet.create({
  clock: { flex: 2.2 },
});

export default UnlockTimeWheels;
