import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../components/Button';
import Card from '../components/Card';
import Text from '../components/Text';

const GuestCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card color="primaryContainer" style={styles.card}>
      <Text role="heading" aria-level={2} variant="rowTitle" color="onPrimaryContainer">
        {t('settings.guest.title')}
      </Text>
      <Text variant="secondary" color="onPrimaryContainer">
        {t('settings.guest.description')}
      </Text>
      <Button
        isCompact
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 16 },
  button: { marginTop: 12 },
});

export default GuestCard;
