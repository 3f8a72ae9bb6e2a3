import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useFormatters } from '../../i18n/useFormatters';
import PickerField from './PickerField';

/** `value`, `minimum` and `maximum` are `yyyy-MM-dd`; the native picker works in local time. */
export default function DatePicker({ value, minimum, maximum, onChange, label }) {
  const { formatCalendarDate } = useFormatters();
  return (
    <PickerField
      mode="date"
      icon="calendar-outline"
      label={label}
      text={formatCalendarDate(value)}
      value={parseISO(`${value}T12:00`)}
      minimumDate={minimum && parseISO(`${minimum}T00:00`)}
      maximumDate={maximum && parseISO(`${maximum}T23:59`)}
      onSelect={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}
