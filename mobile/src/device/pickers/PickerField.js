import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';

/** A field that shows `text`, and opens a dialog on Android and an inline wheel on iOS. */
export default function PickerField({ icon, label, text, onSelect, ...options }) {
  const styles = useStyles();
  const { tag } = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerProps = { ...options, onValueChange: (_event, date) => onSelect(date) };

  function handlePress() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    else setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={handlePress}
        style={styles.field}
      >
        <Icon name={icon} color="primaryIcon" />
        <Typography variant="header" tabular style={styles.text}>
          {text}
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
      </Touchable>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          locale={`${tag}@calendar=gregorian;hours=h23;numbers=latn`}
          style={styles.wheel}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  wheel: { alignSelf: 'center' },
}));
