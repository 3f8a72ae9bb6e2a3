import { useTranslation } from 'react-i18next';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Typography from '../components/Typography';
import UnreadBadge from '../components/UnreadBadge';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';

const ICON_BY_TAB = {
  Plan: 'navigate',
  Tickets: 'ticket',
  Swipe: 'swap-horizontal',
  Account: 'person',
};

export default function TabButton({ tabName, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = selected ? 'primaryText' : 'muted';
  const icon = selected ? ICON_BY_TAB[tabName] : `${ICON_BY_TAB[tabName]}-outline`;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon name={icon} size={22} color={color} />
      <Typography
        variant="tag"
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        align="center"
      >
        {t(`tabs.${tabName}`)}
      </Typography>
      {tabName === 'Account' && <UnreadBadge style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    // Tabs share the spare width, so that a long label can take more than its share.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.card,
  },
  badge: { position: 'absolute', top: 2, start: '55%' },
  selected: { backgroundColor: colors.primaryTint },
}));
