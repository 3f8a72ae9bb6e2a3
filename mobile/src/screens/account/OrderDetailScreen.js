import { getDutchDate } from '@perron/rules/dutchTime';
import { getRefundError } from '@perron/rules/orders';
import { getTicketStatus } from '@perron/rules/tickets';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders';
import ErrorNotice from '../../components/account/ErrorNotice';
import SignInGate from '../../components/account/SignInGate';
import Button from '../../components/Button';
import Receipt from '../../components/orders/Receipt';
import RefundButton from '../../components/orders/RefundButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import OrderStatusTag from './OrderStatusTag';

export default function OrderDetailScreen({ navigation, route }) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const { formatCalendarDate, formatTime } = useFormatters();
  const now = useNow();
  const query = useOrder(orderId);
  const openScreen = (screen) => navigation.navigate(screen, { orderId });
  const helpAction = {
    icon: 'help-circle-outline',
    label: t('help.getHelp'),
    onPress: () => openScreen('Help'),
  };

  function renderMainAction(order) {
    if (order?.kind !== 'tickets') return null;
    if (order.status === 'pending')
      return (
        <Button label={t('common.continue')} onPress={() => openScreen('PaymentConfirmation')} />
      );
    if (order.status !== 'paid' || getTicketStatus(order, now) === 'expired') return null;
    return (
      <Button
        icon="qr-code"
        label={t('payment.showTickets')}
        onPress={() => openScreen('TicketDetail')}
      />
    );
  }

  return (
    <SignInGate onBack={navigation.goBack}>
      <Screen
        header={
          <ScreenHeader
            title={t('orders.receipt')}
            onBack={navigation.goBack}
            action={helpAction}
          />
        }
        footer={renderMainAction(query.data)}
      >
        <QueryContent query={query} cardCount={2}>
          {(order) => (
            <>
              <SectionHeader
                title={t('time.dayAndTime', {
                  day: formatCalendarDate(getDutchDate(order.createdAt)),
                  time: formatTime(order.createdAt),
                })}
              >
                <OrderStatusTag status={order.status} />
              </SectionHeader>
              {order.failureReason && <ErrorNotice error={{ code: order.failureReason }} />}
              <Receipt order={order} />
              {!getRefundError(order, now) && (
                <RefundButton
                  orderId={orderId}
                  totalCents={order.totalCents}
                  deadline={order.validFrom}
                />
              )}
            </>
          )}
        </QueryContent>
      </Screen>
    </SignInGate>
  );
}
