import { classifyRoute } from '../gtfs/routeTypes.js';
import { hasField, readEpochSeconds } from './feedMessage.js';

const DEFAULT_LANGUAGE = 'nl';

function readTranslations(translatedString) {
  const translations = translatedString?.translation.filter(({ text }) => text !== '') ?? [];
  return Object.fromEntries(
    translations.map(({ language, text }) => [language.toLowerCase() || DEFAULT_LANGUAGE, text]),
  );
}

/** A selector matches where all its non-null properties do. */
function readSelector(selector) {
  const category = hasField(selector, 'routeType') ? classifyRoute(selector.routeType, []) : null;
  return {
    agencyId: selector.agencyId || null,
    routeId: selector.routeId || selector.trip?.routeId || null,
    mode: category?.mode ?? null,
    tripId: selector.trip?.tripId || null,
    startDate: selector.trip?.startDate || null,
    stopId: selector.stopId || null,
  };
}

function readAlert(alert) {
  const header = readTranslations(alert.headerText);
  const description = readTranslations(alert.descriptionText);
  const hasHeader = Object.keys(header).length > 0;
  return {
    header: hasHeader ? header : description,
    description: hasHeader ? description : {},
    periods: alert.activePeriod.map((period) => ({
      start: readEpochSeconds(period, 'start') ?? 0,
      end: readEpochSeconds(period, 'end') ?? Number.MAX_SAFE_INTEGER,
    })),
    selectors: alert.informedEntity
      .map(readSelector)
      .filter((selector) => Object.values(selector).some(Boolean)),
  };
}

/** Returns the alerts of `messages` that have a text. */
export function readAlerts(messages) {
  return messages
    .flatMap(({ message }) => message.entity)
    .filter((entity) => entity.alert && !entity.isDeleted)
    .map((entity) => readAlert(entity.alert))
    .filter((alert) => Object.keys(alert.header).length > 0);
}
