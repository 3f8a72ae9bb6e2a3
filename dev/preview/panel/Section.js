import Ionicons from '@expo/vector-icons/Ionicons';

export default function Section({ icon, title, status, error, children }) {
  return (
    <section className="panel-section" aria-label={title}>
      <header>
        <Ionicons name={icon} size={16} color="var(--accent)" aria-hidden />
        <h2>{title}</h2>
        <span>{status}</span>
      </header>
      {children}
      {error && <p className="panel-error">{error.message}</p>}
    </section>
  );
}
