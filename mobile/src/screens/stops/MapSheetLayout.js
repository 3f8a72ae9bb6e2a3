import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import { useDevice } from '../../device/DeviceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { GUTTER, RADIUS } from '../../theme/metrics';
import SheetHandle, { SheetHeaderContext } from './SheetHandle';

// The heights at which the sheet rests, as fractions of the layout.
const COLLAPSED_FRACTION = 0.18;
const EXPANDED_FRACTION = 0.88;
const INITIAL_SNAP_INDEX = 1;

/** A full map under a sheet. `map` holds the Map's props; `sheetFraction` is the initial height. */
export default function MapSheetLayout({ map, title, accessory, sheetFraction, children }) {
  const { t } = useTranslation();
  const { Map } = useDevice();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(INITIAL_SNAP_INDEX);
  const [recenterCount, setRecenterCount] = useState(0);
  const snapPoints = [COLLAPSED_FRACTION, sheetFraction, EXPANDED_FRACTION].map((fraction) =>
    Math.round(fraction * height),
  );
  // The list scrolls at every height, so its end must clear the part of the sheet that is off screen.
  const hiddenHeight = snapPoints.at(-1) - snapPoints[snapIndex];

  return (
    <View
      style={styles.layout}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      {height > 0 && (
        <SheetHeaderContext value={{ title, accessory, isExpanded: hiddenHeight === 0 }}>
          <Map
            key={recenterCount}
            padding={{ top: 0, bottom: snapPoints[INITIAL_SNAP_INDEX] }}
            style={StyleSheet.absoluteFill}
            {...map}
          />
          <IconButton
            raised
            icon="locate"
            color="primaryText"
            label={t('stops.recenter')}
            onPress={() => setRecenterCount(recenterCount + 1)}
            style={styles.recenter}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animateOnMount={false}
            backgroundComponent={null}
            enableContentPanningGesture={false}
            enableDynamicSizing={false}
            handleComponent={SheetHandle}
            index={INITIAL_SNAP_INDEX}
            snapPoints={snapPoints}
            onChange={setSnapIndex}
            style={styles.sheet}
          >
            <BottomSheetScrollView tabIndex={0}>
              <View
                style={[styles.content, { paddingBottom: hiddenHeight + insets.bottom + GUTTER }]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetHeaderContext>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  recenter: { position: 'absolute', top: 12, end: GUTTER },
  sheet: {
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  content: { gap: 8, paddingHorizontal: GUTTER },
}));
