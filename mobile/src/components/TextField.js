import { useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getFontFamily } from '../i18n/fonts';
import { useLanguage } from '../i18n/useLanguage';
import { createThemedStyles } from '../theme/createThemedStyles';
import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import { TEXT_VARIANTS } from '../theme/textVariants';
import { useTheme } from '../theme/useTheme';
import Decoration from './Decoration';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

/** With `hideLabel`, `label` shows as the placeholder and stays the accessible name. */
export default function TextField({
  label,
  hideLabel = false,
  icon,
  hint,
  error,
  invalid = Boolean(error),
  trailing,
  onBlur,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tag, isRightToLeft } = useLanguage();
  const { TextInput } = useDevice().textScaling;

  const [isFocused, setIsFocused] = useState(false);
  const font = {
    fontFamily: getFontFamily(tag, 'regular'),
    textAlign: isRightToLeft ? 'right' : 'left',
  };

  useAnnouncement(error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {!hideLabel && <Typography variant="label">{label}</Typography>}
      <Row gap={10} style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
        <Decoration>{icon && <Icon name={icon} color="muted" />}</Decoration>
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          maxFontSizeMultiplier={TEXT_VARIANTS.header.maxFontScale}
          placeholderTextColor={colors.muted}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, font, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {Boolean(error || hint) && (
        <Typography
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'dangerText' : 'muted'}
        >
          {error || hint}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    paddingStart: 14,
    paddingEnd: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryIcon, boxShadow: `0 0 0 1px ${colors.primaryIcon}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
