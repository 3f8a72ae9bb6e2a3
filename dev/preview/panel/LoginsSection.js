import { useQuery } from '@tanstack/react-query';

import { getJson } from '../devApi';
import CopyButton from './CopyButton';
import Section from './Section';

export default function LoginsSection() {
  const { data, error } = useQuery({ queryKey: ['logins'], queryFn: () => getJson('/dev/logins') });
  const backOfficeLink = (
    <a href="/admin" target="_blank" rel="noreferrer">
      Back office
    </a>
  );

  return (
    <Section icon="key-outline" title="Test logins and cards" status={backOfficeLink} error={error}>
      <ul>
        {data?.logins?.map(({ label, email, password }) => (
          <li key={email}>
            <small>{label}</small>
            <CopyButton text={email} />
            {password && <CopyButton text={password} />}
          </li>
        ))}
        {data?.cards?.map(({ label, number }) => (
          <li key={number}>
            <small>{label}</small>
            <CopyButton text={number} />
          </li>
        ))}
      </ul>
    </Section>
  );
}
