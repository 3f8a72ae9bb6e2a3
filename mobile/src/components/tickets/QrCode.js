import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

const MAX_SIZE = 332;
// Scanners need a margin of four modules, and the shortest signed payload is 45 modules wide.
const QUIET_ZONE_RATIO = 4 / 45;

/** Draws `payload` black on white in both themes, as large as its container allows. */
function QrCode({ payload }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(MAX_SIZE);

  function fitContainer({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize(Math.min(MAX_SIZE, Math.floor(layout.width)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('tickets.qrCode')}
      onLayout={fitContainer}
      style={styles.container}
    >
      <QRCodeSvg
        value={payload}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        ecl="L"
        color="black"
        backgroundColor="white"
      />
    </View>
  );
}

// The ticket renders every second, for its clock.
export default memo(QrCode);

const styles = StyleSheet.create({
  container: { alignItems: 'center', backgroundColor: 'white' },
});
