import { convertToLatinDigits } from './latinDigits.js';

function splitDuration(totalMinutes) {
  const roundedMinutes = Math.round(totalMinutes);
  return { hours: Math.trunc(roundedMinutes / 60), minutes: roundedMinutes % 60 };
}

/** Unit names come from the catalogue, because Hermes supports `style: 'unit'` only in part. */
export function createQuantityFormatters(locales, t) {
  const numberFormat = new Intl.NumberFormat(locales, { maximumFractionDigits: 1 });
  const priceFormat = new Intl.NumberFormat(locales, { style: 'currency', currency: 'EUR' });

  const formatNumber = (value) => convertToLatinDigits(numberFormat.format(value));
  const formatPrice = (cents) => convertToLatinDigits(priceFormat.format(cents / 100));

  function formatDuration(totalMinutes) {
    const { hours, minutes } = splitDuration(totalMinutes);
    if (hours === 0) return t('units.minutes', { minutes });
    if (minutes === 0) return t('units.hours', { hours });
    return t('units.hoursMinutes', { hours, minutes });
  }

  function formatSpokenDuration(totalMinutes) {
    const { hours, minutes } = splitDuration(totalMinutes);
    const hoursText = t('units.spokenHours', { count: hours });
    const minutesText = t('units.spokenMinutes', { count: minutes });
    if (hours === 0) return minutesText;
    if (minutes === 0) return hoursText;
    return t('units.spokenHoursMinutes', { hoursText, minutesText });
  }

  function formatDistance(meters) {
    const roundedMeters = meters < 100 ? Math.round(meters) : Math.round(meters / 10) * 10;
    return roundedMeters < 1000
      ? t('units.meters', { value: formatNumber(roundedMeters) })
      : t('units.kilometers', { value: formatNumber(meters / 1000) });
  }

  function formatCo2(grams) {
    return t('units.grams', { value: formatNumber(Math.round(grams)) });
  }

  return {
    formatNumber,
    formatPrice,
    formatDuration,
    formatSpokenDuration,
    formatDistance,
    formatCo2,
  };
}
