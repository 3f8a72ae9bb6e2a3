import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { GUTTER, RADIUS } from '../theme/metrics';
import Bar from './Bar';
import DirectionView from './DirectionView';
import IconButton from './IconButton';
import Row from './Row';
import Typography from './Typography';

/** A modal bottom sheet. It is open for as long as it is mounted. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.backdrop, { minHeight: insets.top + GUTTER }]}
          />
          <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}>
            <Bar style={styles.header}>
              <Row spread>
                <Typography role="heading" variant="title">
                  {title}
                </Typography>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  color="muted"
                  onPress={onClose}
                />
              </Row>
            </Bar>
            <ScrollView
              tabIndex={0}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {/* A sheet that a bar opens would otherwise inherit the limit of that bar. */}
              <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
            </ScrollView>
            {footer && <Bar style={styles.footer}>{footer}</Bar>}
          </View>
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingStart: GUTTER, paddingEnd: 6, paddingTop: 10 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 6 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
}));
