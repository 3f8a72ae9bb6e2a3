import { coversJourney } from '@perron/rules/guidance/ticketCoverage';
import { getSaleError } from '@perron/rules/orders';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';

export default function TripActions({
  journey,
  ticket,
  now,
  hasArrived,
  onEnd,
  onShowTickets,
  onBuyTickets,
}) {
  const { t } = useTranslation();
  const isCovered = ticket && (ticket.journeyId === journey.id || coversJourney(ticket, journey));
  const canBuy = !isCovered && getSaleError(journey, now) === null;
  return (
    <ButtonRow>
      <Button
        variant={hasArrived ? 'outline' : 'dangerOutline'}
        label={hasArrived ? t('common.done') : t('guidance.end')}
        onPress={onEnd}
      />
      {(ticket || !canBuy) && (
        <Button
          variant={canBuy ? 'secondary' : 'primary'}
          icon="qr-code"
          label={t('payment.showTickets')}
          onPress={onShowTickets}
        />
      )}
      {canBuy && <Button icon="ticket" label={t('journey.buy')} onPress={onBuyTickets} />}
    </ButtonRow>
  );
}
