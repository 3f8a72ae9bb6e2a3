import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PLAN_TAB_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

export default function PlanStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(PLAN_TAB_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
