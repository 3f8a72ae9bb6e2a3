import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import TripStatusTag from '../TripStatusTag';
import TripEnds from './TripEnds';

export default function TripCard({ trip, onPress }) {
  const { formatDay, formatPrice } = useFormatters();
  const now = useNow();
  return (
    <Card onPress={onPress}>
      <Typography variant="detail" color="muted">
        {formatDay(trip.startedAt, now)}
      </Typography>
      <TripEnds trip={trip} />
      <Row wrap spread>
        <TripStatusTag trip={trip} />
        {trip.fareCents !== null && (
          <Typography tabular variant="header" weight="bold">
            {formatPrice(trip.fareCents)}
          </Typography>
        )}
      </Row>
    </Card>
  );
}
