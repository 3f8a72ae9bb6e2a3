import { useTranslation } from 'react-i18next';

import JourneyEnds from '../../../components/journey/JourneyEnds';

/** Renders nothing for a running trip, or once the server has erased the trip's stops. */
export default function TripEnds({ trip: { startStop, endStop, claim, startedAt, endedAt } }) {
  const { t } = useTranslation();
  if (!startStop || !endedAt) return null;
  return (
    <JourneyEnds
      fromLabel={startStop.label}
      toLabel={(endStop ?? claim?.stop)?.label ?? t('swipe.notSwipedOut')}
      departAt={startedAt}
      arriveAt={claim ? claim.endedAt : endedAt}
    />
  );
}
