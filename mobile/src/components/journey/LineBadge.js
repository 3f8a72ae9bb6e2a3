import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';

export default function LineBadge({ mode, line, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t(`lines.${mode}`, { line })}
      gap={3}
      style={[styles.badge, { backgroundColor: colors[mode] }, style]}
    >
      <Icon name={mode} size={16} color="onFill" />
      <Typography variant="detail" weight="bold" color="onFill">
        {line}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 26, paddingStart: 6, paddingEnd: 8, borderRadius: RADIUS.badge },
});
