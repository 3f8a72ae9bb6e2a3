import { useQuery } from '@tanstack/react-query';

import { getJson } from '../devApi';
import CopyButton from './CopyButton';
import Disclosure from './Disclosure';
import Section from './Section';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 4;
const SIGN_IN_CODE_PATTERN = /(?<![\w-])\d{6}(?![\w-])/;

export default function MailboxSection() {
  const { data, error } = useQuery({
    queryKey: ['mail'],
    queryFn: () => getJson('/dev/mail'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const messages = data?.messages ?? [];
  const latestCode = messages[0]?.text.match(SIGN_IN_CODE_PATTERN)?.[0];

  return (
    <Section
      icon="mail-outline"
      title="Mailbox"
      status={latestCode && <CopyButton text={latestCode} />}
      error={error}
    >
      {messages.length === 0 && <p>Everything that the server mails arrives here.</p>}
      {messages.slice(0, MAX_MESSAGE_COUNT).map(({ to, subject, text }, index) => (
        <Disclosure key={messages.length - index} summary={subject}>
          <pre dir="auto">{`To: ${to}\n\n${text}`}</pre>
        </Disclosure>
      ))}
    </Section>
  );
}
