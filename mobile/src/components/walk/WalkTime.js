import { useFormatters } from '../../i18n/useFormatters';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';

export default function WalkTime({ minutes, wheelchair = false, emphasized = false }) {
  const { formatDuration } = useFormatters();
  const color = emphasized ? 'primaryText' : 'muted';
  return (
    <Row gap={0}>
      <Icon name={wheelchair ? 'wheelchair' : 'walk'} size={emphasized ? 16 : 13} color={color} />
      <Typography
        variant={emphasized ? 'detail' : 'tag'}
        weight={emphasized ? 'semibold' : 'regular'}
        color={color}
      >
        {formatDuration(minutes)}
      </Typography>
    </Row>
  );
}
