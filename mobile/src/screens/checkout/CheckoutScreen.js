import SignInGate from '../../components/account/SignInGate';
import CheckoutSteps from './CheckoutSteps';

export default function CheckoutScreen({ navigation }) {
  return (
    <SignInGate onBack={navigation.goBack}>
      <CheckoutSteps onOpen={navigation.navigate} onBack={navigation.goBack} />
    </SignInGate>
  );
}
