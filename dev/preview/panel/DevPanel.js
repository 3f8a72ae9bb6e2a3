import { QueryClientProvider } from '@tanstack/react-query';

import { devQueryClient } from '../devQueryClient';
import ClockSection from './ClockSection';
import LoginsSection from './LoginsSection';
import MailboxSection from './MailboxSection';
import NotificationsSection from './NotificationsSection';
import PhoneSection from './PhoneSection';
import PositionSection from './PositionSection';
import SwipeSection from './SwipeSection';
import VehicleSection from './VehicleSection';
import './panel.css';

export default function DevPanel() {
  return (
    <QueryClientProvider client={devQueryClient}>
      <aside className="panel" aria-label="Dev controls" lang="en" dir="ltr">
        <VehicleSection />
        <PositionSection />
        <SwipeSection />
        <ClockSection />
        <PhoneSection />
        <MailboxSection />
        <NotificationsSection />
        <LoginsSection />
      </aside>
    </QueryClientProvider>
  );
}
