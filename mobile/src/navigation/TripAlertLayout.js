import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import Bar from '../components/Bar';
import { findMostUrgentAlert } from '../components/guidance/findMostUrgentAlert';
import GuidanceStrip from '../components/guidance/GuidanceStrip';
import { useGuidedTrip } from '../guidance/useGuidedTrip';
import { usePermission } from '../hooks/usePermission';

/** Shows a guidance alert above the full screen in `children` when no notification can. */
export default function TripAlertLayout({ navigation, children }) {
  const insets = useSafeAreaInsets();
  const insetsBelowAlert = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const isFocused = useIsFocused();
  const { isGranted: canNotify } = usePermission('notifications');
  const dueAlerts = useGuidedTrip()?.dueAlerts ?? [];
  const hasAlert = !canNotify && Boolean(findMostUrgentAlert(dueAlerts));

  return (
    <View style={styles.layout}>
      {hasAlert && isFocused && <StatusBar style="light" />}
      {hasAlert && (
        <Bar>
          <GuidanceStrip
            topInset={insets.top}
            onPress={() => navigation.navigate('LiveTrip', undefined, { pop: true })}
          />
        </Bar>
      )}
      <SafeAreaInsetsContext value={hasAlert ? insetsBelowAlert : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
