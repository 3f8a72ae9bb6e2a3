import AccountScreen from './AccountScreen';
import CompanionFormScreen from './CompanionFormScreen';
import CompanionsScreen from './CompanionsScreen';
import OrderDetailScreen from './OrderDetailScreen';
import OrdersScreen from './OrdersScreen';
import PaymentMethodsScreen from './PaymentMethodsScreen';
import ProfileScreen from './ProfileScreen';
import SignInScreen from './SignInScreen';

export default {
  Account: AccountScreen,
  SignIn: SignInScreen,
  Profile: ProfileScreen,
  Companions: CompanionsScreen,
  CompanionForm: CompanionFormScreen,
  PaymentMethods: PaymentMethodsScreen,
  Orders: OrdersScreen,
  OrderDetail: OrderDetailScreen,
};
