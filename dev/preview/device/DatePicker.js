import { useFormatters } from '@perron/mobile/src/i18n/useFormatters';
import { createDutchInstant } from '@perron/rules/dutchTime';

import PickerField from './PickerField';

export default function DatePicker({ value, minimum, maximum, onChange, label }) {
  const { formatDate } = useFormatters();
  return (
    <PickerField
      type="date"
      icon="calendar-outline"
      text={formatDate(createDutchInstant(value, '12:00'))}
      label={label}
      value={value}
      min={minimum}
      max={maximum}
      onChange={onChange}
    />
  );
}
