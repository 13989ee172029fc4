import { useTranslation } from 'react-i18next';

import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import Wheel from './Wheel';
import { getDurationColumns } from './wheelColumns';
import WheelGroup from './WheelGroup';

const DurationWheels = ({ durationMs, onChange }) => {
  const { t } = useTranslation();
  const { hours, minutes } = getDurationColumns(durationMs);

  return (
    <WheelGroup>
      <Wheel
        label={t('composer.picker.hours')}
        options={hours}
        formatOption={ms => t('time.short.hours', { value: ms / HOUR_MS })}
        onChange={onChange}
      />
      <Wheel
        label={t('composer.picker.minutes')}
        options={minutes}
        formatOption={ms => t('time.short.minutes', { value: (ms % HOUR_MS) / MINUTE_MS })}
        onChange={onChange}
      />
    </WheelGroup>
  );
};

export default DurationWheels;
