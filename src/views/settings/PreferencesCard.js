import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { restartForLanguage } from '../../redux/preferences/layoutDirectionThunks';
import {
  preferencesChanged,
  selectAreNotificationsEnabled,
  selectThemePreference,
} from '../../redux/preferences/preferencesSlice';
import { LANGUAGE_NAMES } from '../../text/languages';
import Card from '../components/Card';
import Notice from '../components/Notice';
import NotificationNotice from '../notifications/NotificationNotice';
import useNotificationPermission from '../notifications/useNotificationPermission';
import ChoiceRow from './ChoiceRow';
import SwitchRow from './SwitchRow';
import useChosenLanguage from './useChosenLanguage';

const PROMPTABLE_STATUSES = ['notAsked', 'denied'];

const PreferencesCard = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const theme = useSelector(selectThemePreference);
  const areNotificationsEnabled = useSelector(selectAreNotificationsEnabled);
  const { language, needsRestart } = useChosenLanguage();
  const permission = useNotificationPermission();

  const setNotificationsEnabled = isEnabled => {
    dispatch(preferencesChanged({ areNotificationsEnabled: isEnabled }));
    if (isEnabled && PROMPTABLE_STATUSES.includes(permission.status)) {
      permission.request();
    }
  };

  return (
    <Card>
      <ChoiceRow
        icon="theme-light-dark"
        label={t('settings.theme.title')}
        labelByValue={{
          system: t('settings.theme.system'),
          light: t('settings.theme.light'),
          dark: t('settings.theme.dark'),
        }}
        selectedValue={theme}
        onSelect={value => dispatch(preferencesChanged({ theme: value }))}
      />
      <ChoiceRow
        icon="translate"
        label={t('settings.language')}
        labelByValue={LANGUAGE_NAMES}
        selectedValue={language}
        onSelect={value => dispatch(preferencesChanged({ language: value }))}
      />
      {needsRestart && (
        <Notice
          icon="restart"
          text={t('settings.restart.notice')}
          action={{
            label: t('settings.restart.confirm'),
            onPress: () => dispatch(restartForLanguage()),
          }}
        />
      )}
      <SwitchRow
        icon="bell-outline"
        label={t('settings.notifications')}
        isOn={areNotificationsEnabled}
        onChange={setNotificationsEnabled}
      />
      <NotificationNotice />
    </Card>
  );
};

export default PreferencesCard;
