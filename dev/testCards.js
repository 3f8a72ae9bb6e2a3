/** Cards of the stand-in payment provider. Any other number of 12 to 19 digits is approved. */
export const TEST_CARDS = {
  approved: { label: 'Approved', number: '4242 4242 4242 4242' },
  declined: {
    label: 'Declined',
    number: '4000 0000 0000 0002',
    declineReason: 'payment_declined',
    isSetupDeclined: true,
  },
  insufficientFunds: {
    label: 'Saves, then declines',
    number: '4000 0000 0000 9995',
    declineReason: 'insufficient_funds',
  },
};

export function findTestCard(digits) {
  return Object.values(TEST_CARDS).find((card) => card.number.replaceAll(' ', '') === digits);
}
