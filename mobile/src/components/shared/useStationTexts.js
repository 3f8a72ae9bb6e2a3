import { useTranslation } from 'react-i18next';
import { getAvailability } from '@perron/rules/sharedTransport';
import { useFormatters } from '../../i18n/useFormatters';

/** Translated phrases about a shared station, for its card, row, pin and sheet. */
export function useStationTexts() {
  const { t } = useTranslation();
  const { formatSpokenDuration } = useFormatters();

  function describeAvailability(station) {
    const availability = getAvailability(station);
    return availability === 'available'
      ? t('shared.available', { count: station.available })
      : t(`shared.availability.${availability}`);
  }

  function describeFreeSlots({ freeSlots }) {
    return freeSlots === null ? null : t('shared.freeSlots', { count: freeSlots });
  }

  /** A free-floating vehicle is named after its provider, which then needs no repeating. */
  function describeService({ type, provider, name }) {
    const typeName = t(`shared.types.${type}`);
    return provider === name ? typeName : `${typeName} · ${provider}`;
  }

  function describePin(station) {
    return [
      t(`shared.types.${station.type}`),
      station.provider,
      station.name,
      describeAvailability(station),
    ].join(', ');
  }

  function describeStation(station) {
    const walk = t('journey.walk', { duration: formatSpokenDuration(station.walkMinutes) });
    return [describePin(station), describeFreeSlots(station), walk].filter(Boolean).join(', ');
  }

  return { describeAvailability, describeFreeSlots, describePin, describeService, describeStation };
}
