import { getGuidedJourney, useGuidanceStore } from '@perron/mobile/src/stores/guidanceStore';
import { getProgress } from '@perron/rules/guidance/progress';
import { useMutation } from '@tanstack/react-query';

import { postJson } from '../devApi';
import { syncClock } from '../device/clock';
import { wakeBackgroundWork } from '../device/previewDevice';
import { useClockTime } from '../useClockTime';
import Section from './Section';

const VEHICLE_COMMANDS = {
  'Advance a stop': { action: 'advance' },
  'Delay 3 min': { action: 'delay', minutes: 3 },
  'Delay 15 min': { action: 'delay', minutes: 15 },
  'Change platform': { action: 'changePlatform' },
  'Skip my stop': { action: 'skipStop' },
  'Cancel vehicle': { action: 'cancel' },
  'Silence feed': { action: 'silence' },
  'Restore feed': { action: 'reset' },
};

/** Returns the leg that the traveller is on or waits for, as the server identifies it. */
function findCurrentVehicle(guidanceState, now) {
  if (!guidanceState.journey) return {};
  const { leg, rides } = getProgress(getGuidedJourney(guidanceState), now);
  if (rides.length === 0) return {};
  const isCurrentLeg = ({ tripId }) => tripId === leg.tripId;
  const { journey, approach } = guidanceState;
  const { id, legs } = journey.legs.some(isCurrentLeg) ? journey : approach.journey;
  return { leg, journeyId: id, legIndex: legs.findIndex(isCurrentLeg) };
}

export default function VehicleSection() {
  const { leg, journeyId, legIndex } = findCurrentVehicle(useGuidanceStore(), useClockTime());
  const sendCommand = useMutation({
    async mutationFn(command) {
      await postJson('/dev/vehicle', { journeyId, legIndex, ...command });
      await syncClock();
      await wakeBackgroundWork();
    },
  });

  return (
    <Section
      icon="train-outline"
      title="Vehicle"
      status={leg && `${leg.mode} ${leg.line}`}
      error={sendCommand.error}
    >
      {leg ? (
        <div className="panel-buttons">
          {Object.entries(VEHICLE_COMMANDS).map(([label, command]) => (
            <button
              key={label}
              type="button"
              disabled={sendCommand.isPending}
              onClick={() => sendCommand.mutate(command)}
            >
              {label}
            </button>
          ))}
        </div>
      ) : (
        <p>The vehicle of a guided journey is driven from here.</p>
      )}
    </Section>
  );
}
