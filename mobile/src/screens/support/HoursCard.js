import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Decoration from '../../components/Decoration';
import Divider from '../../components/Divider';
import IconCircle from '../../components/IconCircle';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFontScale } from '../../theme/useFontScale';

const MIN_LABEL_WIDTH = 120;

export default function HoursCard({ hours, isOpen, statusText }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const periods = [
    { label: t('help.weekdays'), openingTime: hours.weekdayOpen },
    { label: t('help.weekends'), openingTime: hours.weekendHolidayOpen },
  ];
  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <Decoration>
          <IconCircle
            icon={isOpen ? 'headset' : 'moon'}
            tone={isOpen ? 'success' : 'warning'}
            size={52}
          />
        </Decoration>
        <View style={styles.status}>
          <Typography variant="detail" color="muted">
            {t('help.customerService')}
          </Typography>
          <Typography
            role="heading"
            aria-level={2}
            variant="title"
            color={isOpen ? 'primaryText' : 'accentText'}
          >
            {statusText}
          </Typography>
        </View>
      </Row>
      <Divider />
      {periods.map(({ label, openingTime }) => (
        <Row key={label} wrap spread>
          <Typography
            color="muted"
            style={[styles.days, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
          >
            {label}
          </Typography>
          <Typography variant="label" tabular>
            {t('tickets.timeRange', { start: openingTime, end: hours.close })}
          </Typography>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 16 },
  status: { flex: 1 },
  days: { flexGrow: 1 },
});
