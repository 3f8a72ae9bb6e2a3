import { summarizeJourney } from '@perron/rules/orderJourneys';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useNextJourney } from '../../api/nextJourney';
import ErrorNotice from '../../components/account/ErrorNotice';
import Button from '../../components/Button';
import Typography from '../../components/Typography';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';

/** Replaces the Pay button once `journey` is no longer for sale. */
export default function NextJourneyOffer({ journey, errorCode, onAccept }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const now = useNow();
  const { data: nextJourney, error, isFetching, refetch } = useNextJourney(journey);

  function describeOffer() {
    if (nextJourney) {
      const { departAt, arriveAt } = summarizeJourney(nextJourney);
      const times = t('journey.times', {
        departure: formatTime(departAt),
        arrival: formatTime(arriveAt),
      });
      return `${formatDay(departAt, now)} · ${times}`;
    }
    if (isFetching) return t('common.loading');
    return error ? getErrorMessage(error) : t('results.noRouteTitle');
  }

  return (
    <>
      <ErrorNotice error={{ code: errorCode }} />
      <Typography variant="label" align="center">
        {describeOffer()}
      </Typography>
      {nextJourney ? (
        <Button label={t('checkout.takeNext')} onPress={() => onAccept(nextJourney)} />
      ) : (
        <Button label={t('journey.findAnother')} loading={isFetching} onPress={() => refetch()} />
      )}
    </>
  );
}
