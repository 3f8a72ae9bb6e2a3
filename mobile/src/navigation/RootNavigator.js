import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useLanguage } from '../i18n/useLanguage';
import { getPendingOrderId } from '../stores/purchaseStore';
import { useTheme } from '../theme/useTheme';
import { openTab } from './openTab';
import { FULL_SCREENS, TAB_SCREENS } from './screens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

export default function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { direction } = useLanguage();
  const { notifications } = useDevice();
  const navigationRef = useNavigationContainerRef();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(
    () =>
      notifications.subscribeToOpen(({ screen, params }) => {
        if (screen in TAB_SCREENS) openTab(navigationRef, screen);
        else navigationRef.navigate(screen, params);
      }),
    [notifications, navigationRef],
  );

  // The system can end the app while the traveller pays in a bank's app.
  function resumePendingOrder() {
    const orderId = getPendingOrderId();
    if (orderId) navigationRef.navigate('PaymentConfirmation', { orderId });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={resumePendingOrder}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(FULL_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
