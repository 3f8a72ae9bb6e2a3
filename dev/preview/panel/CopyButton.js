import Ionicons from '@expo/vector-icons/Ionicons';
import { useMutation } from '@tanstack/react-query';

export default function CopyButton({ text }) {
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(text) });
  return (
    <button
      type="button"
      className="panel-copy"
      title="Copy"
      onClick={() => copy.mutate()}
      onBlur={copy.reset}
    >
      {text}
      <Ionicons
        name={copy.isSuccess ? 'checkmark' : 'copy-outline'}
        size={13}
        color="var(--muted)"
        aria-hidden
      />
    </button>
  );
}
