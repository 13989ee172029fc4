import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../AppContext';
import Button from '../components/Button';
import Card from '../components/Card';
import Header from '../components/Header';
import Icon from '../components/Icon';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { useShowToast } from '../components/ToastProvider';

const ICON_BY_SECTION_NAME = {
  storedData: 'database-outline',
  visibility: 'eye-outline',
  encryption: 'lock-outline',
  device: 'cellphone',
  reports: 'flag-outline',
  deletion: 'delete-outline',
  terms: 'file-document-outline',
};

const Section = ({ name, icon, children }) => {
  const { t } = useTranslation();
  const { config } = useServices();

  return (
    <Card style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} color="primary" />
        <Text role="heading" aria-level={2} variant="rowTitle" style={styles.title}>
          {t(`settings.privacy.${name}.title`)}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{t(`settings.privacy.${name}.body`, config)}</Text>
      {children}
    </Card>
  );
};

const PrivacyScreen = () => {
  const { t } = useTranslation();
  const { config, links, clipboard } = useServices();
  const showToast = useShowToast();

  // Opening the link fails on a device without a mail app.
  const contactOperator = () =>
    links.openUrl(`mailto:${config.operatorEmail}`).catch(() => {
      clipboard.setText(config.operatorEmail);
      showToast(t('settings.privacy.contact.copied'));
    });

  return (
    <Screen>
      <Header title={t('settings.privacy.title')} hasBackButton />
      <ScrollView contentContainerStyle={styles.content}>
        {Object.entries(ICON_BY_SECTION_NAME).map(([name, icon]) => (
          <Section key={name} name={name} icon={icon} />
        ))}
        <Section name="contact" icon="email-outline">
          <Button
            variant="tonal"
            label={t('settings.privacy.contact.write')}
            onPress={contactOperator}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
  section: { gap: 12, padding: 16 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});

export default PrivacyScreen;
