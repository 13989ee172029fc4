import { useTranslation } from 'react-i18next';
import { lruMemoize } from '@reduxjs/toolkit';

import { useAppContext } from '../../AppContext';
import { createTimeFormatter } from '../../time/createTimeFormatter';

// `Intl.DateTimeFormat` is slow to construct, so all components share one formatter. A formatter
// keeps the time zone of its construction, so `_timeZone` is part of the cache key.
const getTimeFormatter = lruMemoize((i18n, language, uses24HourClock, _timeZone) =>
  createTimeFormatter({ t: i18n.getFixedT(language), language, uses24HourClock }),
);

const useTimeFormatter = () => {
  const { i18n: boundI18n } = useTranslation();
  const { i18n, services } = useAppContext();
  const { device } = services;
  return getTimeFormatter(i18n, boundI18n.language, device.uses24HourClock(), device.getTimeZone());
};

export default useTimeFormatter;
