import { useTranslation } from 'react-i18next';
import SignInGate from '../../components/account/SignInGate';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import MessageComposer from './MessageComposer';
import MessageList from './MessageList';
import { useSupportStatus } from './useSupportStatus';

export default function ChatScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isOpen, statusText } = useSupportStatus();
  const { orderId, swipeTripId } = route.params ?? {};

  // The order or trip is attached to the first message only.
  const clearSubject = () => navigation.replaceParams({});
  const footer = isOpen ? (
    <MessageComposer subject={{ orderId, swipeTripId }} onSent={clearSubject} />
  ) : (
    <Notice icon="moon" tone="warning" message={t('errors.support_closed')} />
  );

  return (
    <SignInGate reason={t('chat.signInReason')} onBack={navigation.goBack}>
      <Screen
        scroll={false}
        header={
          <ScreenHeader
            title={t('help.customerService')}
            subtitle={statusText}
            onBack={navigation.goBack}
          />
        }
        footer={footer}
      >
        <MessageList />
      </Screen>
    </SignInGate>
  );
}
