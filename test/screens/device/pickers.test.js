import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '@perron/mobile/src/device/pickers/DatePicker';
import TimePicker from '@perron/mobile/src/device/pickers/TimePicker';
import DeviceWrapper from '../support/DeviceWrapper';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Presses the field, and returns the props of the platform's picker. */
async function openPicker(label) {
  fireEvent.press(await screen.findByLabelText(label));
  const [props] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock
    .lastCall;
  return props;
}

test('DatePicker reports the selected day as yyyy-MM-dd', async () => {
  const onChange = jest.fn();
  render(<DatePicker label="Date" value="2027-03-09" onChange={onChange} />, {
    wrapper: DeviceWrapper,
  });

  const { onValueChange } = await openPicker('Date');
  onValueChange({}, new Date(2027, 2, 28, 12));

  expect(onChange).toHaveBeenCalledWith('2027-03-28');
});

test('TimePicker returns an unchanged value as the same HH:mm', async () => {
  const onChange = jest.fn();
  render(<TimePicker label="Time" value="02:30" onChange={onChange} />, { wrapper: DeviceWrapper });

  const { onValueChange, value } = await openPicker('Time');
  onValueChange({}, value);

  expect(onChange).toHaveBeenCalledWith('02:30');
});
