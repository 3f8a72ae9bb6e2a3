import { getSaleError } from '@perron/rules/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveJourney } from '../../api/journeys';
import { usePlaceOrder } from '../../api/orders';
import DutchTimeNote from '../../components/DutchTimeNote';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { useNow } from '../../hooks/useNow';
import { usePaymentPage } from '../../hooks/usePaymentPage';
import { updateBasket, useBasketStore } from '../../stores/basketStore';
import JourneySummaryCard from './JourneySummaryCard';
import NextJourneyOffer from './NextJourneyOffer';
import PayFooter from './PayFooter';
import PaymentPicker from './PaymentPicker';
import { prepareOrder } from './prepareOrder';
import PriceBreakdown from './PriceBreakdown';
import TravellerRow from './TravellerRow';

const JOURNEY_ERROR_CODES = [
  'journey_departed',
  'journey_disrupted',
  'journey_not_found',
  'journey_invalid',
];

export default function CheckoutForm({ header, data, onOpen }) {
  const { t } = useTranslation();
  const basket = useBasketStore();
  const journey = useLiveJourney(basket.journey);
  const now = useNow();
  const placeOrder = usePlaceOrder();
  const { returnUrl, openPaymentPage } = usePaymentPage();
  const { travellers, price, paymentChoices, paymentChoice, request } = prepareOrder({
    basket,
    journey,
    ...data,
  });
  const journeyErrorCode =
    getSaleError(journey, now) ??
    JOURNEY_ERROR_CODES.find((code) => code === placeOrder.error?.code);

  function showPayment(order) {
    onOpen('PaymentConfirmation', { orderId: order.id });
    if (order.redirectUrl) openPaymentPage(order.redirectUrl);
  }

  function switchJourney(nextJourney) {
    placeOrder.reset();
    updateBasket({ journey: nextJourney });
  }

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        journeyErrorCode ? (
          <NextJourneyOffer
            journey={journey}
            errorCode={journeyErrorCode}
            onAccept={switchJourney}
          />
        ) : (
          <PayFooter
            journey={journey}
            price={price}
            request={request}
            mutation={placeOrder}
            onPay={() => placeOrder.mutate({ ...request, returnUrl }, { onSuccess: showPayment })}
          />
        )
      }
    >
      <JourneySummaryCard journey={journey} />
      <SectionHeader
        title={t('checkout.travellers')}
        action={{
          icon: 'add',
          label: t('companions.add'),
          onPress: () => onOpen('CompanionForm', { addToBasket: true }),
        }}
      />
      <ListGroup>
        {travellers.map((traveller) => (
          <TravellerRow key={traveller.id} traveller={traveller} onOpen={onOpen} />
        ))}
      </ListGroup>
      <SectionHeader title={t('checkout.paymentMethod')} />
      <PaymentPicker
        choices={paymentChoices}
        selectedChoice={paymentChoice}
        saveMethod={basket.saveMethod}
      />
      <PriceBreakdown
        price={price}
        adultFareCents={journey.priceCents}
        classMultipliers={data.fares.classMultipliers}
      />
      <DutchTimeNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});
