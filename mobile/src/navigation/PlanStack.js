import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryStore } from '../stores/queryStore';
import { PLAN_TAB_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

export default function PlanStack() {
  // Signing out empties the query, which must also close its results.
  const hasJourneyEnds = useQueryStore(({ from, to }) => Boolean(from && to));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Planner" component={PLAN_TAB_SCREENS.Planner} />
      {hasJourneyEnds && <Stack.Screen name="Results" component={PLAN_TAB_SCREENS.Results} />}
      <Stack.Screen name="NearbyStops" component={PLAN_TAB_SCREENS.NearbyStops} />
    </Stack.Navigator>
  );
}
