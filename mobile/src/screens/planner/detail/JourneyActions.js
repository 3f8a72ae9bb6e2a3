import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';

export default function JourneyActions({ journey, onStartGuidance, onBuy, onFindAnother }) {
  const { t } = useTranslation();
  if (journey.status !== 'ok')
    return <Button icon="search" label={t('journey.findAnother')} onPress={onFindAnother} />;

  const isForSale = journey.priceCents > 0;
  return (
    <ButtonRow>
      <Button
        variant={isForSale ? 'secondary' : 'primary'}
        icon="navigate"
        label={t('journey.startGuidance')}
        onPress={onStartGuidance}
      />
      {isForSale && <Button icon="ticket" label={t('journey.buy')} onPress={onBuy} />}
    </ButtonRow>
  );
}
