import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import PlanStack from './PlanStack';
import { TAB_SCREENS } from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Plan" component={PlanStack} />
      {TAB_SCREENS.Tickets && <Tab.Screen name="Tickets" component={TAB_SCREENS.Tickets} />}
      {TAB_SCREENS.Swipe && <Tab.Screen name="Swipe" component={TAB_SCREENS.Swipe} />}
      {TAB_SCREENS.Account && <Tab.Screen name="Account" component={TAB_SCREENS.Account} />}
    </Tab.Navigator>
  );
}
