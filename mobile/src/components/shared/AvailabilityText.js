import Typography from '../Typography';
import { useStationTexts } from './useStationTexts';

export default function AvailabilityText({ station, variant = 'tag' }) {
  const { describeAvailability } = useStationTexts();
  return (
    <Typography variant={variant} color={station.available > 0 ? 'primaryText' : 'muted'}>
      {describeAvailability(station)}
    </Typography>
  );
}
