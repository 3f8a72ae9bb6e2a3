import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { useHasDeparted } from '../../../components/journey/useHasDeparted';
import Notice from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';

export default function JourneyActions({ journey, onStartGuidance, onBuy, onFindAnother }) {
  const { t } = useTranslation();
  const hasDeparted = useHasDeparted(journey);
  const hasArrived = useNow() > Date.parse(journey.arriveAt);
  const canBoard = journey.status === 'ok' && !hasDeparted;
  // A traveller who is already on board can still start guidance.
  const canGuide = journey.status === 'ok' && !(hasDeparted && hasArrived);
  const canBuy = canBoard && journey.priceCents > 0;

  return (
    <>
      {hasDeparted && (
        <Notice tone="warning" icon="time-outline" message={t('errors.journey_departed')} />
      )}
      <ButtonRow>
        {canGuide && (
          <Button
            variant={canBoard && !canBuy ? 'primary' : 'secondary'}
            icon="navigate"
            label={t('journey.startGuidance')}
            onPress={onStartGuidance}
          />
        )}
        {canBuy && <Button icon="ticket" label={t('journey.buy')} onPress={onBuy} />}
        {!canBoard && (
          <Button icon="search" label={t('journey.findAnother')} onPress={onFindAnother} />
        )}
      </ButtonRow>
    </>
  );
}
