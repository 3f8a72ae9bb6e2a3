import Icon from '../Icon';
import Row from '../Row';
import LiveTime from './LiveTime';

export default function JourneyTimes({ journey }) {
  const cancelled = journey.status === 'cancelled';
  return (
    <Row wrap gap={5}>
      <LiveTime
        variant="title"
        plannedAt={journey.plannedDepartAt}
        expectedAt={journey.departAt}
        cancelled={cancelled}
      />
      <Icon name="arrow-forward" size={14} color="muted" />
      <LiveTime
        variant="title"
        plannedAt={journey.plannedArriveAt}
        expectedAt={journey.arriveAt}
        cancelled={cancelled}
      />
    </Row>
  );
}
