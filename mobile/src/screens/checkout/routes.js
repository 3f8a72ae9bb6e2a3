import CheckoutScreen from './CheckoutScreen';
import PaymentConfirmationScreen from './PaymentConfirmationScreen';

export default { Checkout: CheckoutScreen, PaymentConfirmation: PaymentConfirmationScreen };
