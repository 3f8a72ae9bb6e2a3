import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useLanguage } from '../i18n/useLanguage';
import { useTheme } from '../theme/useTheme';
import { FULL_SCREENS } from './screens';
import TabNavigator from './TabNavigator';
import TripAlertLayout from './TripAlertLayout';
import { useLaunchNavigation } from './useLaunchNavigation';

const Stack = createNativeStackNavigator();

function renderTripAlertLayout({ navigation, children }) {
  return <TripAlertLayout navigation={navigation}>{children}</TripAlertLayout>;
}

export default function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { direction } = useLanguage();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useLaunchNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(FULL_SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={name === 'LiveTrip' ? undefined : renderTripAlertLayout}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
