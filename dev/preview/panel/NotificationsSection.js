import { getDutchClockTime } from '@perron/rules/dutchTime';

import { usePreviewStore } from '../previewStore';
import ChoiceGroup from './ChoiceGroup';
import Disclosure from './Disclosure';
import Section from './Section';

const PERMISSION_LABELS = { granted: 'Granted', denied: 'Blocked', undetermined: 'Unasked' };

export default function NotificationsSection() {
  const { notificationPermission, scheduledNotifications, deliveredNotifications } =
    usePreviewStore();
  const summary = `${deliveredNotifications.length} delivered, ${scheduledNotifications.length} scheduled`;

  return (
    <Section icon="notifications-outline" title="Notifications">
      <ChoiceGroup
        labels={PERMISSION_LABELS}
        value={notificationPermission}
        onChange={(permission) => usePreviewStore.setState({ notificationPermission: permission })}
      />
      <Disclosure summary={summary}>
        <ul>
          {scheduledNotifications.map(({ id, title, at }) => (
            <li key={id}>
              {title} <small>due {getDutchClockTime(at)}</small>
            </li>
          ))}
          {deliveredNotifications.map(({ sequenceNumber, title, deliveredAt }) => (
            <li key={sequenceNumber}>
              {title} <small>delivered {getDutchClockTime(deliveredAt)}</small>
            </li>
          ))}
        </ul>
      </Disclosure>
    </Section>
  );
}
