/** A row of toggle buttons. `labels` maps each value to its text. */
export default function ChoiceGroup({ labels, value, onChange }) {
  return (
    <div className="panel-buttons">
      {Object.entries(labels).map(([choice, label]) => (
        <button
          key={choice}
          type="button"
          aria-pressed={choice === value}
          onClick={() => onChange(choice)}
        >
          {label}
        </button>
      ))}
    </div>
  );
}
