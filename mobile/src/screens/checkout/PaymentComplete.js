import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Receipt from '../../components/orders/Receipt';
import OutcomeHeadline from '../../components/OutcomeHeadline';
import Screen from '../../components/Screen';
import { useStartGuidance } from '../../guidance/useStartGuidance';
import DepartureCard from './DepartureCard';

/** `journey` is the planned journey of `order`, or null if the basket no longer holds it. */
export default function PaymentComplete({ header, order, journey, onOpen }) {
  const { t } = useTranslation();
  const { startGuidance, isStarting } = useStartGuidance();
  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="navigate"
            label={t('journey.startGuidance')}
            loading={isStarting}
            onPress={() => startGuidance({ journeyId: order.journeyId })}
          />
          <Button
            icon="qr-code"
            label={t('payment.showTickets')}
            onPress={() => onOpen('TicketDetail', { orderId: order.id })}
          />
        </ButtonRow>
      }
    >
      <OutcomeHeadline
        tone="success"
        icon="checkmark-sharp"
        title={t('payment.complete')}
        message={t('payment.ticketsSaved', { count: order.tickets.length })}
      />
      <Receipt order={order} />
      {journey && <DepartureCard journey={journey} />}
    </Screen>
  );
}
