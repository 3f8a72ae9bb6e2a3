import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsSwipeAvailable } from '../screens/swipe/useIsSwipeAvailable';
import { useSwipeSync } from '../screens/swipe/useSwipeSync';
import PlanStack from './PlanStack';
import { TAB_SCREENS } from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const isSwipeAvailable = useIsSwipeAvailable();
  useSwipeSync();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Plan" component={PlanStack} />
      <Tab.Screen name="Tickets" component={TAB_SCREENS.Tickets} />
      {isSwipeAvailable && <Tab.Screen name="Swipe" component={TAB_SCREENS.Swipe} />}
      <Tab.Screen name="Account" component={TAB_SCREENS.Account} />
    </Tab.Navigator>
  );
}
