/** Lists the saved methods, then the methods on offer. `isEnabled` is false below the minimum. */
export function getPaymentChoices({ options, savedMethods, totalCents }) {
  const newChoices = options.map((option) => ({ ...option, id: option.paymentMethod }));
  const savedChoices = savedMethods.flatMap((method) => {
    const option = options.find(({ paymentMethod }) => paymentMethod === method.paymentMethod);
    return option ? [{ ...option, ...method, savedMethodId: method.id, canBeSaved: false }] : [];
  });
  return [...savedChoices, ...newChoices].map((choice) => ({
    ...choice,
    isAlternative:
      !choice.savedMethodId &&
      savedChoices.some(({ paymentMethod }) => paymentMethod === choice.paymentMethod),
    isEnabled: totalCents === 0 || totalCents >= choice.minimumCents,
  }));
}

export function findSelectedChoice(choices, paymentChoiceId) {
  const enabledChoices = choices.filter((choice) => choice.isEnabled);
  return enabledChoices.find(({ id }) => id === paymentChoiceId) ?? enabledChoices[0] ?? null;
}
