import { Router } from 'express';
import { z } from 'zod';
import { getEpochSeconds } from '@perron/planner/journeys/instants';
import { resolveJourneyPlan } from '@perron/planner/journeys/reopenJourney';
import { getAlightingCall } from '@perron/planner/journeys/runs';
import { getRides } from '@perron/rules/journeys';
import { createRealtimeSource } from '@perron/server/adapters/realtimeSource';
import { ApiError } from '@perron/server/ApiError';
import { parseSettings } from '@perron/server/config/parseSettings';
import { planningAdapterSettings } from '@perron/server/config/planningSettings';
import { verifyJourneyId } from '@perron/server/services/planning/journeyIds';
import { getJourney } from '@perron/server/services/planning/journeys';
import { runJobs } from '../runJobs.js';
import { getNextEventTime, SCRIPT_EDITS } from '../stand-ins/realtime/vehicleActions.js';
import { createVehicleFeed } from '../stand-ins/realtime/vehicleFeed.js';

const vehicleCommandSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['silence', 'reset']) }),
  z.object({
    action: z.enum(['advance', ...Object.keys(SCRIPT_EDITS)]),
    journeyId: z.string(),
    legIndex: z.int().min(0).optional(),
    minutes: z.int().min(1).max(180).default(5),
  }),
]);

/** Returns the ride at `legIndex`, or else the first ride that has not ended. */
async function findRide(context, { journeyId, legIndex }, now) {
  const journey = await getJourney(context, journeyId);
  const network = context.planning.getNetwork();
  const { rides } = resolveJourneyPlan(network, verifyJourneyId(context, journeyId));
  const ride =
    legIndex === undefined
      ? (rides.find((candidate) => getAlightingCall(candidate).arrival > now) ?? rides.at(-1))
      : rides[getRides(journey).indexOf(journey.legs[legIndex])];
  if (!ride) throw new ApiError('not_found');
  return ride;
}

async function applyCommand(context, vehicleFeed, command) {
  const { action, minutes } = command;
  vehicleFeed.setSilent(action === 'silence');
  if (action === 'reset') vehicleFeed.clearScripts();
  if (!command.journeyId) return;

  const now = getEpochSeconds(context.clock.now());
  const ride = await findRide(context, command, now);
  const script = vehicleFeed.getScript(ride.run);
  const { feed } = context.planning.getTimetable();
  if (action === 'advance') context.clock.set(getNextEventTime(ride, now) * 1000);
  else SCRIPT_EDITS[action](script, { feed, ride, now, minutes });
}

/** Sample vehicles run while the clock does; a few are late unless a test disables the scheduler. */
export function setUpRealtime({ clock, options }) {
  const settings = parseSettings(planningAdapterSettings, options.environment ?? {});
  const { hasSampleVehicles = !options.isClockFrozen && !settings.timetableSource } = options;
  const hasSampleDelays = hasSampleVehicles && options.isSchedulerEnabled !== false;
  const vehicleFeed = createVehicleFeed({ clock, hasSampleVehicles, hasSampleDelays });
  let lastCommandAt = null;

  const router = Router().post('/dev/vehicle', async (req, res) => {
    await applyCommand(req.context, vehicleFeed, vehicleCommandSchema.parse(req.body));
    lastCommandAt = clock.now();
    // The jobs read the feed again, and extend the tickets of journeys that are now late.
    await runJobs(req.context);
    res.json({ now: clock.now() });
  });

  return {
    feedSources: {
      realtime: { feeds: [...createRealtimeSource({ settings }).feeds, vehicleFeed] },
    },
    router,
    async afterStart({ planning }) {
      vehicleFeed.setTimetable(planning.getTimetable());
      planning.onTimetableChange(vehicleFeed.setTimetable);
      await planning.refreshLiveState();
    },
    // Setting the clock back to before the last command undoes all commands.
    async onClockChange(context) {
      if (lastCommandAt === null || clock.now() >= lastCommandAt) return;
      lastCommandAt = null;
      await applyCommand(context, vehicleFeed, { action: 'reset' });
    },
  };
}
