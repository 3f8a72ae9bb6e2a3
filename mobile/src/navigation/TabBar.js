import { View } from 'react-native';
import Bar from '../components/Bar';
import GuidanceStrip from '../components/guidance/GuidanceStrip';
import { createThemedStyles } from '../theme/createThemedStyles';
import { GUTTER } from '../theme/metrics';
import TabButton from './TabButton';

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];

  function selectTab(route) {
    // On `tabPress`, the stack of a tab that is already selected returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== selectedRoute) navigation.navigate(route.name);
  }

  return (
    <Bar>
      <GuidanceStrip onPress={() => navigation.navigate('LiveTrip')} />
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
        {state.routes.map((route) => (
          <TabButton
            key={route.key}
            tabName={route.name}
            selected={route === selectedRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </Bar>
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
}));
