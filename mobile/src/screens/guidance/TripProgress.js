import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Countdown from './Countdown';
import NextSteps from './NextSteps';
import RideCard from './RideCard';

export default function TripProgress({ trip }) {
  const { t } = useTranslation();
  const { progress } = trip;
  if (progress.phase === 'arrived') {
    return (
      <EmptyState icon="flag" title={t('guidancePhases.arrived')} message={progress.target.label} />
    );
  }
  if (progress.phase === 'walking') {
    return (
      <Card>
        <Countdown progress={progress} />
      </Card>
    );
  }
  return (
    <>
      {progress.rides[0].canBoard && <RideCard trip={trip} />}
      {!progress.disruption && <NextSteps trip={trip} />}
    </>
  );
}
