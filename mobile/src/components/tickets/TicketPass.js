import { getTicketStatus } from '@perron/rules/tickets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import Card from '../Card';
import Divider from '../Divider';
import RouteSummary from '../orders/RouteSummary';
import Row from '../Row';
import Tag from '../Tag';
import Typography from '../Typography';
import Perforation from './Perforation';
import QrCode from './QrCode';
import TicketFacts from './TicketFacts';
import ValidityBand from './ValidityBand';

/** The ticket as it is shown to an inspector. */
export default function TicketPass({ ticket }) {
  const { t } = useTranslation();
  const status = getTicketStatus(ticket, useNow(1000));
  const bands = {
    active: { label: t('tickets.validNow'), icon: 'checkmark-circle', color: 'primary' },
    upcoming: { label: t('tickets.notYetValid'), icon: 'time', color: 'sign' },
    expired: { label: t('tickets.expired'), icon: 'close-circle', color: 'danger' },
    refunded: { label: t('orderStatus.refunded'), icon: 'arrow-undo-circle', color: 'accent' },
  };

  return (
    <Card flush>
      <ValidityBand {...bands[status]} />
      {status !== 'refunded' && <QrCode payload={ticket.qrPayload} />}
      <Typography
        selectable
        variant="tag"
        weight="medium"
        color="muted"
        align="center"
        style={styles.reference}
      >
        {ticket.reference}
      </Typography>
      <Perforation />
      <View style={styles.details}>
        <Row wrap spread>
          <Typography role="heading" aria-level={2} variant="title">
            {ticket.travellerName}
          </Typography>
          <Tag label={t(`fareClasses.${ticket.fareClass}`)} />
        </Row>
        <RouteSummary journey={ticket.journey} />
        <Divider />
        <TicketFacts ticket={ticket} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  reference: { paddingTop: 8, paddingBottom: 12, letterSpacing: 1 },
  details: { gap: 10, padding: 16 },
});
