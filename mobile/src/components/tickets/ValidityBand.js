import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';
import MovingStripes from './MovingStripes';

/** Moving stripes and a running clock, by which an inspector tells the app from a screenshot. */
export default function ValidityBand({ label, icon = 'checkmark-circle', color = 'primary' }) {
  const { colors } = useTheme();
  const { formatTimeWithSeconds } = useFormatters();
  const now = useNow(1000);
  return (
    <Row wrap spread style={[styles.band, { backgroundColor: colors[color] }]}>
      <MovingStripes />
      <Row>
        <Icon name={icon} color="onFill" />
        <Typography variant="header" color="onFill">
          {label}
        </Typography>
      </Row>
      <Typography tabular role="timer" variant="title" color="onFill">
        {formatTimeWithSeconds(now)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { overflow: 'hidden', paddingHorizontal: 16, paddingVertical: 14 },
});
