import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Decoration from '../../components/Decoration';
import IconCircle from '../../components/IconCircle';
import Row from '../../components/Row';
import Typography from '../../components/Typography';

const TOPIC_ICONS = {
  location: 'location-outline',
  payments: 'card-outline',
  account: 'person-outline',
  crashes: 'shield-checkmark-outline',
};

export default function PrivacyCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Row key={topic} gap={12}>
          <Decoration>
            <IconCircle icon={icon} tone="success" />
          </Decoration>
          <Typography variant="detail">{t(`privacy.${topic}`)}</Typography>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
