import Ionicons from '@expo/vector-icons/Ionicons';

import './pickerField.css';

/** A field that shows `text` and opens the browser's own picker from a transparent input. */
export default function PickerField({ icon, text, label, onChange, ...inputProps }) {
  function handleChange({ target }) {
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <div className="picker-field">
      <Ionicons name={icon} size={20} color="var(--accent)" aria-hidden />
      <span aria-hidden>{text}</span>
      <Ionicons name="chevron-down" size={16} color="var(--muted)" aria-hidden />
      <input
        {...inputProps}
        required
        aria-label={label}
        onChange={handleChange}
        onClick={({ target }) => target.showPicker()}
      />
    </div>
  );
}
