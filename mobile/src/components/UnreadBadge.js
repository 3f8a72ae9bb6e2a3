import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadMessageCount } from '../api/support';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import Typography from './Typography';

/** The number of unread replies from support. Renders nothing when there are none. */
export default function UnreadBadge({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadMessageCount();
  if (unreadCount === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('help.unread', { number: unreadCount })}
      style={[styles.badge, style]}
    >
      <Typography variant="tag" color="onFill" align="center">
        {String(unreadCount)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
