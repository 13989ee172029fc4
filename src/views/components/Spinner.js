import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

const Spinner = ({ color = 'primary', ...props }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} {...props} />;
};

export default Spinner;
