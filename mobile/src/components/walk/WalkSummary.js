import { useFormatters } from '../../i18n/useFormatters';
import Row from '../Row';
import Typography from '../Typography';
import WalkTime from './WalkTime';

export default function WalkSummary({ walk, wheelchair }) {
  const { formatDistance } = useFormatters();
  return (
    <Row>
      <Typography variant="detail" color="muted">
        {formatDistance(walk.distanceMeters)}
      </Typography>
      <WalkTime emphasized minutes={walk.durationMin} wheelchair={wheelchair} />
    </Row>
  );
}
