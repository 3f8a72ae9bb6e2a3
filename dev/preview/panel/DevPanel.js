import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import ClockSection from './ClockSection';
import LoginsSection from './LoginsSection';
import MailboxSection from './MailboxSection';
import NotificationsSection from './NotificationsSection';
import PhoneSection from './PhoneSection';
import PositionSection from './PositionSection';
import SwipeSection from './SwipeSection';
import './panel.css';

// The panel has its own client, which keeps working while the app is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export default function DevPanel() {
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel" aria-label="Dev controls" lang="en" dir="ltr">
        <SwipeSection />
        <PositionSection />
        <ClockSection />
        <PhoneSection />
        <MailboxSection />
        <NotificationsSection />
        <LoginsSection />
      </aside>
    </QueryClientProvider>
  );
}
