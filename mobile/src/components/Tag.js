import { StyleSheet } from 'react-native';
import { TONES } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

/** A status label. `dot` marks something that is happening now. */
export default function Tag({ label, icon, dot = false, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {dot && <Icon name="ellipse" size={7} color={foreground} />}
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography
        variant="tag"
        color={foreground}
        weight={tone === 'neutral' ? 'medium' : 'semibold'}
      >
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: 12 },
});
