import { loadSampleNetwork } from '@perron/dev/sample/network';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { postJson } from '../devApi';
import { syncClock } from '../device/clock';
import { setCustomPosition } from '../previewStore';
import ChoiceGroup from './ChoiceGroup';
import Section from './Section';

const LINE_LABELS = { 1: 'Bus 1', 350: 'Bus 350', RS18: 'Train RS18' };
const MAASTRICHT_STOP_CODES = ['mt', 'mt-station'];

/** Returns the calls of the sample line `lineName`, from Maastricht station onwards. */
function listCallsFromMaastricht(lineName) {
  const isAtMaastricht = (call) => MAASTRICHT_STOP_CODES.includes(call.stop.code);
  const { calls } = loadSampleNetwork().lines.find(
    (line) => line.name === lineName && line.path.calls.some(isAtMaastricht),
  ).path;
  return calls.slice(calls.findIndex(isAtMaastricht));
}

export default function SwipeSection() {
  const [lineName, setLineName] = useState(null);
  const [remainingCalls, setRemainingCalls] = useState([]);
  const [currentCall, nextCall] = remainingCalls;

  function moveToFirstCall(calls) {
    const { name, lat, lon } = calls[0].stop;
    setCustomPosition({ label: name, lat, lon });
    setRemainingCalls(calls);
  }

  function handleLineChange(newLineName) {
    setLineName(newLineName);
    moveToFirstCall(listCallsFromMaastricht(newLineName));
  }

  const rideToNextStop = useMutation({
    mutationFn() {
      const advanceMinutes = nextCall.elapsedMinutes - currentCall.elapsedMinutes;
      return postJson('/dev/clock', { advanceMinutes }).then(syncClock);
    },
    onSuccess: () => moveToFirstCall(remainingCalls.slice(1)),
  });

  return (
    <Section
      icon="swap-horizontal"
      title="Ride in Limburg"
      status={currentCall?.stop.name}
      error={rideToNextStop.error}
    >
      <ChoiceGroup labels={LINE_LABELS} value={lineName} onChange={handleLineChange} />
      {nextCall && (
        <div className="panel-buttons">
          <button
            type="button"
            disabled={rideToNextStop.isPending}
            onClick={() => rideToNextStop.mutate()}
          >
            Next stop: {nextCall.stop.name}
          </button>
        </div>
      )}
    </Section>
  );
}
