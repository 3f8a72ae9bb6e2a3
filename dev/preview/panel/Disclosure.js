import { useState } from 'react';

/** Mounts `children` only while open, so that closed content never repeats text of the app. */
export default function Disclosure({ summary, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={({ target }) => setIsOpen(target.open)}>
      <summary>{summary}</summary>
      {isOpen && children}
    </details>
  );
}
