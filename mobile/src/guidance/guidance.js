import { createApproach } from '@perron/rules/guidance/approach';
import { getProgress } from '@perron/rules/guidance/progress';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { i18n } from '../i18n/i18n';
import { getNow } from '../stores/clockStore';
import { getGuidedJourney, setGuidedJourney, useGuidanceStore } from '../stores/guidanceStore';
import { onUserDataCleared } from '../stores/userData';
import { syncAlerts } from './alertDelivery';
import { refreshGuidedJourney } from './journeyRefresh';

const TICK_INTERVAL_MS = 5000;
const REFRESH_INTERVAL_MS = 15_000;
const END_AFTER_ARRIVAL_MS = 30 * 60_000;

/** Follows the stored journey and alerts the traveller. It needs `device`, and no screen. */
function createGuidance(device) {
  let unsubscribeFunctions = [];
  let lastRefreshTime = 0;
  let isBackgroundActive = null;
  let syncQueue = Promise.resolve();

  function reportError(error) {
    device.crashReports.captureError(error);
  }

  async function syncBackgroundUpdates() {
    const journey = getGuidedJourney();
    const isTravelling = journey !== null && getProgress(journey, getNow()).phase !== 'arrived';
    if (isTravelling === isBackgroundActive) return;
    isBackgroundActive = isTravelling;
    if (isTravelling) {
      await device.backgroundUpdates.start({
        title: i18n.t('guidance.title'),
        body: i18n.t('guidance.background'),
      });
    } else {
      await device.backgroundUpdates.stop();
    }
  }

  // Overlapping runs could deliver an alert twice, so they are queued.
  function syncDevice() {
    syncQueue = syncQueue
      .then(() => syncAlerts(device))
      .catch(reportError)
      .then(syncBackgroundUpdates)
      .catch(reportError);
    return syncQueue;
  }

  async function refresh() {
    if (!getGuidedJourney()) return;
    lastRefreshTime = device.clock.now();
    await refreshGuidedJourney().catch(reportError);
    const journey = getGuidedJourney();
    const hasExpired = journey && getNow() > Date.parse(journey.arriveAt) + END_AFTER_ARRIVAL_MS;
    await (hasExpired ? end() : syncDevice());
  }

  // Alerts come first, because the request can take until its timeout.
  async function handleWake() {
    await syncDevice();
    await refresh();
  }

  function handleTick() {
    const isRefreshDue = Math.abs(device.clock.now() - lastRefreshTime) >= REFRESH_INTERVAL_MS;
    return isRefreshDue ? handleWake() : syncDevice();
  }

  // Background updates start only in the foreground, and location may have been allowed meanwhile.
  function handleFocusChange(isFocused) {
    if (isFocused) isBackgroundActive = null;
    return handleWake();
  }

  function stopListening() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
  }

  /** Follows the stored journey. Without one, stops what an earlier process left running. */
  function resume() {
    stopListening();
    if (!getGuidedJourney()) return syncDevice();
    const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
    unsubscribeFunctions = [
      () => clearInterval(intervalId),
      device.backgroundUpdates.subscribe(handleWake),
      device.clock.subscribe(handleWake),
      onlineManager.subscribe(handleWake),
      focusManager.subscribe(handleFocusChange),
      onUserDataCleared(end),
    ];
    return handleWake();
  }

  function start(journey) {
    if (getGuidedJourney()?.id !== journey.id) setGuidedJourney(journey);
    return resume();
  }

  function switchJourney(alternative) {
    const { journey, approach, replacedJourneyIds } = useGuidanceStore.getState();
    const currentJourneys = approach ? [approach.journey, journey] : [journey];
    useGuidanceStore.setState({
      journey: alternative,
      approach: createApproach(currentJourneys, getProgress(getGuidedJourney(), getNow())),
      replacedJourneyIds: [...replacedJourneyIds, journey.id],
    });
    return handleWake();
  }

  function end() {
    stopListening();
    setGuidedJourney(null);
    return syncDevice();
  }

  return { resume, start, switchJourney, end };
}

const guidanceByDevice = new WeakMap();

export function getGuidance(device) {
  if (!guidanceByDevice.has(device)) guidanceByDevice.set(device, createGuidance(device));
  return guidanceByDevice.get(device);
}
