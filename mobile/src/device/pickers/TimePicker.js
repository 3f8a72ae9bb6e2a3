import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import PickerField from './PickerField';

// The native picker needs a local Date. On a day with no clock change, every HH:mm exists.
const REFERENCE_DATE = '2025-01-15';

/** `value` is `HH:mm`. */
export default function TimePicker({ value, onChange, label }) {
  return (
    <PickerField
      mode="time"
      icon="time-outline"
      label={label}
      text={value}
      value={parseISO(`${REFERENCE_DATE}T${value}`)}
      onSelect={(date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}
