import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/profile';
import ProfileForm from '../../components/account/ProfileForm';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import CheckoutForm from './CheckoutForm';
import { useCheckoutData } from './useCheckoutData';

/** Loads the account, asks a first-time buyer for their name, and then shows the basket. */
export default function CheckoutSteps({ onOpen, onBack }) {
  const { t } = useTranslation();
  const query = useCheckoutData();
  const updateProfile = useUpdateProfile();
  const header = <ScreenHeader title={t('checkout.title')} onBack={onBack} />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryContent query={query} />
      </Screen>
    );
  }
  if (!query.data.user.displayName) {
    return (
      <ProfileForm
        user={query.data.user}
        mutation={updateProfile}
        submitLabel={t('common.continue')}
      />
    );
  }
  return <CheckoutForm header={header} data={query.data} onOpen={onOpen} />;
}
