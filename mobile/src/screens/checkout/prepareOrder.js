import { priceOrder } from '@perron/rules/totals';
import { findSelectedChoice, getPaymentChoices } from './paymentChoices';

function listTravellers(basket, user, companions) {
  const self = {
    id: user.id,
    name: user.displayName,
    birthDate: user.birthDate,
    isSelf: true,
    isSelected: basket.includeSelf,
  };
  const others = companions.map((companion) => ({
    ...companion,
    isSelf: false,
    isSelected: basket.companionIds.includes(companion.id),
  }));
  return [self, ...others];
}

/** Derives what Checkout shows and sends from the `basket` and the loaded account data. */
export function prepareOrder({ basket, journey, user, companions, fares, options, savedMethods }) {
  const { classMultipliers } = fares;
  const { travellers } = priceOrder(
    journey,
    listTravellers(basket, user, companions),
    classMultipliers,
  );
  const selectedTravellers = travellers.filter((traveller) => traveller.isSelected);
  const price = priceOrder(journey, selectedTravellers, classMultipliers);
  const paymentChoices = getPaymentChoices({ options, savedMethods, totalCents: price.totalCents });
  const paymentChoice = findSelectedChoice(paymentChoices, basket.paymentChoiceId);

  const request = {
    journeyId: basket.journey.id,
    includeSelf: basket.includeSelf,
    companionIds: selectedTravellers.filter(({ isSelf }) => !isSelf).map(({ id }) => id),
    paymentMethod: paymentChoice?.paymentMethod,
    savedMethodId: paymentChoice?.savedMethodId,
    saveMethod: basket.saveMethod && Boolean(paymentChoice?.canBeSaved),
    expectedTotalCents: price.totalCents,
  };
  return { travellers, price, paymentChoices, paymentChoice, request };
}
