import { getTicketStatus } from '@perron/rules/tickets';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders';
import SignInGate from '../../components/account/SignInGate';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { openTab } from '../../navigation/openTab';
import { useBasketStore } from '../../stores/basketStore';
import { getNow } from '../../stores/clockStore';
import { startPaymentPoll } from '../../stores/paymentPollStore';
import PaymentComplete from './PaymentComplete';
import PaymentFailed from './PaymentFailed';
import PaymentPending from './PaymentPending';

export default function PaymentConfirmationScreen({ navigation, route }) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  const basketJourney = useBasketStore((state) => state.journey);
  const journey = basketJourney?.id === order?.journeyId ? basketJourney : null;
  const isPaid = order?.status === 'paid';
  const header = (
    <ScreenHeader
      title={isPaid ? t('payment.title') : t('checkout.title')}
      onClose={navigation.goBack}
    />
  );

  useEffect(() => {
    startPaymentPoll();
  }, [orderId]);

  // After a payment, going back must not lead to the Pay button again.
  useEffect(() => {
    if (!isPaid) return;
    const state = navigation.getState();
    const ownIndex = state.routes.findIndex(({ key }) => key === route.key);
    const routes = [state.routes[0], ...state.routes.slice(ownIndex)];
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }, [isPaid, navigation, route.key]);

  function openOverTicketsTab(screen, params) {
    openTab(
      navigation,
      'Tickets',
      getTicketStatus(order, getNow()) === 'upcoming' ? 'upcoming' : 'active',
    );
    navigation.navigate(screen, params);
  }

  function retryPayment() {
    if (journey) navigation.popTo('Checkout');
    else openTab(navigation, 'Plan');
  }

  function renderOutcome() {
    if (!order) {
      return (
        <Screen header={header}>
          <QueryContent query={query} />
        </Screen>
      );
    }
    if (isPaid)
      return (
        <PaymentComplete
          header={header}
          order={order}
          journey={journey}
          onOpen={openOverTicketsTab}
        />
      );
    if (order.status === 'pending') return <PaymentPending header={header} order={order} />;
    return <PaymentFailed header={header} order={order} onRetry={retryPayment} />;
  }

  return <SignInGate onBack={navigation.goBack}>{renderOutcome()}</SignInGate>;
}
