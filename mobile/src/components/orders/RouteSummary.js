import JourneyEnds from '../journey/JourneyEnds';

/** The ends of the `journey` that an order or ticket keeps. A swipe trip can lack its end stop. */
export default function RouteSummary({ journey: { from, to, departAt, arriveAt } }) {
  return (
    <JourneyEnds
      fromLabel={from?.label ?? '–'}
      toLabel={to?.label ?? '–'}
      departAt={departAt}
      arriveAt={arriveAt}
    />
  );
}
