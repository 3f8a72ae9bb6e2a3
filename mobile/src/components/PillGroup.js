import Pill from './Pill';
import Row from './Row';

/** A single choice among `options`, each `{ value, label, icon }`. */
export default function PillGroup({ label, options, value, onChange }) {
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
