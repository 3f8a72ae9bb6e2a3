import { createDutchInstant, getDutchClockTime, getDutchDate } from '@perron/rules/dutchTime';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { postJson } from '../devApi';
import { syncClock } from '../device/clock';
import { useClockTime } from '../useClockTime';
import Section from './Section';

const CLOCK_CHANGES = {
  '+1 min': { advanceMinutes: 1 },
  '+10 min': { advanceMinutes: 10 },
  '+1 h': { advanceMinutes: 60 },
  '+4 h': { advanceMinutes: 240 },
  Reset: { reset: true },
};

export default function ClockSection() {
  const now = useClockTime();
  const [draftValue, setDraftValue] = useState(null);
  const changeClock = useMutation({
    mutationFn: (change) => postJson('/dev/clock', change).then(syncClock),
    onSuccess: () => setDraftValue(null),
  });
  const value = draftValue ?? `${getDutchDate(now)}T${getDutchClockTime(now)}`;

  function handleSubmit(event) {
    event.preventDefault();
    const [date, clockTime] = value.split('T');
    changeClock.mutate({ now: createDutchInstant(date, clockTime).toISOString() });
  }

  return (
    <Section icon="time-outline" title="Clock" status="Netherlands" error={changeClock.error}>
      <form className="panel-buttons" onSubmit={handleSubmit}>
        <input
          type="datetime-local"
          aria-label="Dev clock"
          required
          value={value}
          onChange={({ target }) => setDraftValue(target.value)}
        />
        <button type="submit" disabled={draftValue === null}>
          Set clock
        </button>
      </form>
      <div className="panel-buttons">
        {Object.entries(CLOCK_CHANGES).map(([label, change]) => (
          <button
            key={label}
            type="button"
            disabled={changeClock.isPending}
            onClick={() => changeClock.mutate(change)}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
