import { getRides } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { findAssistanceNotice } from './findAssistanceNotice';
import { describePlatform } from './platformTexts';

/** Translated phrases about a journey, shared by its card, its screen-reader label and its detail. */
export function useJourneyTexts() {
  const { t } = useTranslation();
  const { formatCo2, formatPrice, formatSpokenDuration, formatTime } = useFormatters();

  function describePrice(cents) {
    if (cents === null) return t('journey.noPrice');
    return cents === 0 ? t('journey.free') : formatPrice(cents);
  }

  function describeTransfers({ transfers }) {
    return transfers === 0 ? t('journey.direct') : t('journey.transfers', { count: transfers });
  }

  function describeCo2({ co2Grams }) {
    return t('journey.co2', { amount: formatCo2(co2Grams) });
  }

  function describeJourney(journey, tags) {
    const rides = getRides(journey);
    const phrases = [
      journey.status !== 'ok' && t(`journeyStatus.${journey.status}`),
      t('journey.times', {
        departure: formatTime(journey.departAt),
        arrival: formatTime(journey.arriveAt),
      }),
      formatSpokenDuration(journey.durationMin),
      describeTransfers(journey),
      ...rides.map(({ mode, line }) => t(`lines.${mode}`, { line })),
      rides.length > 0 && describePlatform(rides[0], t),
      describePrice(journey.priceCents),
      describeCo2(journey),
      ...tags.map((preference) => t(`preferences.${preference}`)),
      findAssistanceNotice(journey) && t('journey.needsAssistance'),
      journey.accessible && t('journey.accessible'),
    ];
    return phrases.filter(Boolean).join(', ');
  }

  return { describePrice, describeTransfers, describeCo2, describeJourney };
}
