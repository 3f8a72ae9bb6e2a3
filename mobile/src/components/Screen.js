import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { GUTTER } from '../theme/metrics';
import Bar from './Bar';

/**
 * The frame of every screen: a header, padded scrolling content, and a footer that stays clear of
 * the keyboard and the home bar. With `scroll={false}` the children fill the space, unpadded.
 */
export default function Screen({
  header,
  footer,
  scroll = true,
  scrollViewRef,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = { paddingBottom: Math.max(isAboveTabBar ? 0 : insets.bottom, GUTTER) };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {scroll ? (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <Bar style={[styles.footer, bottomPadding]}>{footer}</Bar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
