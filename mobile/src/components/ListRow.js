import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT } from '../theme/metrics';
import { useIsLargeText } from '../theme/useFontScale';
import Decoration from './Decoration';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/**
 * `leading` replaces the icon and `trailing` the chevron. `action` is a separate control that
 * renders beside the row, because a button cannot contain another. With large text, the icon is
 * omitted and `trailing` moves below the texts.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  chevron = 'chevron-forward',
  action,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = Boolean(containerProps.onPress) && trailing === undefined && !action;
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, style]}>
      <Container style={[styles.content, action && styles.beforeAction]} {...containerProps}>
        <Decoration>{leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}</Decoration>
        <View style={styles.texts}>
          <Typography weight="medium" color={tone === 'danger' ? 'dangerText' : 'text'}>
            {title}
          </Typography>
          {Boolean(subtitle) && (
            <Typography variant="detail" color="muted">
              {subtitle}
            </Typography>
          )}
          {isLargeText && trailing && <Row>{trailing}</Row>}
        </View>
        {!isLargeText && trailing}
        {hasChevron && <Icon name={chevron} size={18} color="outline" />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
  action: { marginEnd: 4 },
  beforeAction: { paddingEnd: 0 },
});
