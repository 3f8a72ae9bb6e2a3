import PickerField from './PickerField';

export default function TimePicker({ value, onChange, label }) {
  return (
    <PickerField
      type="time"
      icon="time-outline"
      text={value}
      label={label}
      value={value}
      onChange={onChange}
    />
  );
}
