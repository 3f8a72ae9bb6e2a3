import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { GUTTER, TOUCH_TARGET } from '../theme/metrics';
import Bar from './Bar';
import IconButton from './IconButton';
import Row from './Row';
import Typography from './Typography';

/** `action` is an optional `{ icon, label, onPress }`; `children` stay fixed below the title. */
export default function ScreenHeader({
  title,
  subtitle,
  subtitleButton,
  compact = false,
  closeIcon = 'close',
  onBack,
  onClose,
  action,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Bar style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap={2} style={styles.bar}>
        <View style={styles.slot}>
          {onBack && (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />
          )}
          {onClose && (
            <IconButton icon={closeIcon} label={t('common.close')} onPress={() => onClose()} />
          )}
        </View>
        <View style={styles.titles}>
          <Typography role="heading" variant={compact ? 'label' : 'header'} align="center">
            {title}
          </Typography>
          {Boolean(subtitle) && (
            <Typography variant="tag" weight="regular" color="muted" align="center">
              {subtitle}
            </Typography>
          )}
          {subtitleButton}
        </View>
        <View style={styles.slot}>{action && <IconButton color="primaryText" {...action} />}</View>
      </Row>
      {children && <View style={styles.accessory}>{children}</View>}
    </Bar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  bar: { paddingHorizontal: 6, paddingVertical: 3 },
  slot: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  titles: { flex: 1, gap: 1 },
  accessory: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 12 },
}));
