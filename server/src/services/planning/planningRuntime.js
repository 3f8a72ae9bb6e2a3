import { randomUUID } from 'node:crypto';
import { getEpochSeconds } from '@perron/planner/journeys/instants';
import { decodeSnapshot } from '@perron/planner/snapshot/codec';
import { ApiError } from '../../ApiError.js';
import { findCurrentSnapshot, loadSnapshot } from '../snapshots.js';
import { createLiveFeeds } from './liveFeeds.js';
import { createSearchPool } from './searchPool.js';
import { findLatestTable } from './tableVersions.js';
import { TIMETABLE_KIND } from './timetableImport.js';

/** `shared` goes to the workers, and `value` is this thread's view on the same memory. */
function openSnapshot(version, bytes) {
  return { shared: { version, bytes }, value: decodeSnapshot(bytes) };
}

/** Holds this process's timetable, fare table and live state, and the threads that search them. */
export function createPlanningRuntime(context) {
  const searchPool = createSearchPool(context.settings);
  const liveFeeds = createLiveFeeds(context);
  const timetableListeners = [];
  let timetable = null;
  let live = null;
  let fares = null;
  let streets = { version: 0, graph: null };
  let lastUpdate = Promise.resolve();

  /** Runs updates one at a time, because a live state is valid for one timetable only. */
  function enqueueUpdate(update) {
    const result = lastUpdate.then(update);
    lastUpdate = Promise.allSettled([result]);
    return result;
  }

  function assertReady() {
    if (timetable === null) throw new ApiError('service_unavailable');
  }

  function createTask(query) {
    assertReady();
    const graph = context.geography.getStreetGraph();
    if (graph !== streets.graph) streets = { version: streets.version + 1, graph };
    const data = { timetable: timetable.shared, live: live?.shared ?? null, fares, streets };
    return { data, query, now: getEpochSeconds(context.clock.now()) };
  }

  async function buildLive({ shared }) {
    try {
      const bytes = await liveFeeds.buildSnapshot(shared);
      return bytes && openSnapshot(randomUUID(), bytes);
    } catch (error) {
      context.logger.error({ err: error }, 'Live state failed; planning on the timetable alone');
      return null;
    }
  }

  async function swapTimetable() {
    const current = await findCurrentSnapshot(context, TIMETABLE_KIND);
    if (current === null || current.id === timetable?.shared.version) return;
    const { id, bytes } = await loadSnapshot(context, TIMETABLE_KIND);
    const nextTimetable = openSnapshot(id, bytes);
    [timetable, live] = [nextTimetable, await buildLive(nextTimetable)];
    const threadPreparation = searchPool.prepareThreads(createTask());
    for (const listener of timetableListeners) listener(timetable.value);
    await threadPreparation;
    context.logger.info({ snapshotId: id }, 'Timetable loaded');
  }

  async function swapLiveState() {
    if (timetable === null || !(await liveFeeds.pollFeeds())) return;
    live = await buildLive(timetable);
    await searchPool.prepareThreads(createTask());
  }

  /** Returns the current fare table, or null before the first import. */
  async function refreshFareTable() {
    const latest = await findLatestTable(context, 'fares', fares?.version);
    if (latest && latest.version > (fares?.version ?? 0)) fares = latest;
    return fares?.content ?? null;
  }

  async function refreshImports() {
    await refreshFareTable();
    await enqueueUpdate(swapTimetable);
  }

  return {
    start: refreshImports,
    async close() {
      await lastUpdate;
      await Promise.all([searchPool.close(), liveFeeds.close()]);
    },
    refreshImports,
    refreshFareTable,
    refreshLiveState: () => enqueueUpdate(swapLiveState),
    isReady: () => timetable !== null,
    getTimetable: () => timetable?.value ?? null,
    onTimetableChange: (listener) => timetableListeners.push(listener),
    runOnWorker: (name, query) => searchPool.runTask(name, createTask(query)),
    getNetwork() {
      assertReady();
      return {
        timetable: timetable.value,
        liveState: live?.value ?? null,
        fareTable: fares?.content ?? null,
        walkRouter: context.geography.getWalkRouter(),
      };
    },
  };
}
