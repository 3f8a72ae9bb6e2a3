import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../../api/support';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DutchTimeNote from '../../components/DutchTimeNote';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { showErrorToast } from '../../components/toasts';
import UnreadBadge from '../../components/UnreadBadge';
import { useDevice } from '../../device/DeviceContext';
import FaqItem from './FaqItem';
import HoursCard from './HoursCard';
import { useSupportStatus } from './useSupportStatus';

const FAQ_ICONS = {
  planning: 'navigate-outline',
  tickets: 'ticket-outline',
  refunds: 'cash-outline',
  wheelchair: 'wheelchair',
  swipe: 'swap-horizontal',
};

/** `route.params` can name the `orderId` or `swipeTripId` that a chat is about. */
export default function HelpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const { hours, phone, isOpen, statusText } = useSupportStatus();
  const hasUnreadMessages = useUnreadMessageCount() > 0;

  const openChat = () => navigation.navigate('Chat', route.params);
  const callSupport = () => browser.openUrl(`tel:${phone}`).catch(showErrorToast);

  return (
    <Screen
      header={<ScreenHeader title={t('help.title')} onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="call"
            label={t('help.call')}
            disabled={!isOpen || !phone}
            onPress={callSupport}
          />
          <Button icon="chatbubbles" label={t('help.chat')} disabled={!isOpen} onPress={openChat} />
        </ButtonRow>
      }
    >
      <HoursCard hours={hours} isOpen={isOpen} statusText={statusText} />
      <DutchTimeNote />
      {hasUnreadMessages && (
        <ListGroup>
          <ListRow
            icon="chatbubble-ellipses"
            tone="success"
            title={t('help.messages')}
            trailing={<UnreadBadge />}
            onPress={openChat}
          />
        </ListGroup>
      )}
      <SectionHeader title={t('help.questions')} />
      <ListGroup>
        {Object.entries(FAQ_ICONS).map(([topic, icon]) => (
          <FaqItem key={topic} topic={topic} icon={icon} />
        ))}
      </ListGroup>
    </Screen>
  );
}
