import { getDutchDate } from '@perron/rules/dutchTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import Row from '../Row';
import Typography from '../Typography';

export default function TicketFacts({ ticket }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice, formatTime } = useFormatters();
  const { validFrom, validUntil } = ticket;
  const endsOnAnotherDay = getDutchDate(validFrom) !== getDutchDate(validUntil);
  const endText = endsOnAnotherDay
    ? t('time.dayAndTime', { day: formatDate(validUntil), time: formatTime(validUntil) })
    : formatTime(validUntil);
  const facts = [
    {
      label: t('tickets.validOn', { date: formatDate(validFrom) }),
      value: t('tickets.timeRange', { start: formatTime(validFrom), end: endText }),
    },
    { label: t('tickets.operators'), value: ticket.operatorNames.join(', ') },
    { label: t('tickets.fare'), value: formatPrice(ticket.priceCents) },
  ];

  return (
    <Row wrap spread gap={12}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Typography variant="tag" weight="regular" color="muted">
            {label}
          </Typography>
          <Typography variant="label">{value}</Typography>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, gap: 2 },
});
