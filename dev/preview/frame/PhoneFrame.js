import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import NotificationBanner from './NotificationBanner';
import SystemBars from './SystemBars';
import { useVibrationAnimation } from './useVibrationAnimation';
import './frame.css';

const PHONE_INSETS = { top: 47, bottom: 28, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

export default function PhoneFrame({ isFramed, children }) {
  const [frame, setFrame] = useState(null);
  const screenRef = useVibrationAnimation();

  function handleLayout({ nativeEvent: { layout } }) {
    setFrame({ x: 0, y: 0, width: layout.width, height: layout.height });
  }

  return (
    <>
      <main ref={screenRef} className="phone-screen">
        <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
          <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>
              {frame && children}
            </SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        </View>
      </main>
      <div className="phone-system">
        {isFramed && <SystemBars />}
        <NotificationBanner />
      </div>
    </>
  );
}
