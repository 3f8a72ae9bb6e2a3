import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Typography from '../components/Typography';
import { createThemedStyles } from '../theme/createThemedStyles';
import { GUTTER, RADIUS } from '../theme/metrics';

const TAB_ICONS = {
  Plan: 'navigate',
  Tickets: 'ticket',
  Swipe: 'swap-horizontal',
  Account: 'person',
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route, isSelected) {
    // A nested stack listens for `tabPress`, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 8, 8) }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon
              name={`${TAB_ICONS[route.name]}${isSelected ? '' : '-outline'}`}
              size={22}
              color={color}
            />
            <Typography
              variant="tag"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t(`tabs.${route.name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
