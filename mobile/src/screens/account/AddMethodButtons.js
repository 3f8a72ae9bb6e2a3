import { useTranslation } from 'react-i18next';
import { useMethodSetup, usePaymentOptions, useStartMethodSetup } from '../../api/paymentMethods';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import { PAYMENT_METHOD_ICONS } from '../../components/orders/paymentMethodLabels';
import { showErrorToast } from '../../components/toasts';
import { usePaymentPage } from '../../hooks/usePaymentPage';

/** Saves a payment method on the provider's page, without a purchase. */
export default function AddMethodButtons() {
  const { t } = useTranslation();
  const { returnUrl, openPaymentPage } = usePaymentPage();
  const options = usePaymentOptions().data ?? [];
  const startSetup = useStartMethodSetup();
  const setup = useMethodSetup(startSetup.data?.setup.id).data;
  const labels = { card: t('savedMethods.addCard'), paypal: t('savedMethods.addPaypal') };

  function addMethod(paymentMethod) {
    startSetup.mutate(
      { paymentMethod, returnUrl },
      { onSuccess: ({ redirectUrl }) => openPaymentPage(redirectUrl), onError: showErrorToast },
    );
  }

  return (
    <>
      {setup?.status === 'failed' && (
        <Notice tone="danger" icon="alert-circle-outline" message={t('savedMethods.setupFailed')} />
      )}
      <ButtonRow>
        {options
          .filter((option) => option.canBeSaved)
          .map(({ paymentMethod }, index) => (
            <Button
              key={paymentMethod}
              variant={index === 0 ? 'primary' : 'secondary'}
              icon={PAYMENT_METHOD_ICONS[paymentMethod]}
              label={labels[paymentMethod]}
              loading={startSetup.isPending && startSetup.variables.paymentMethod === paymentMethod}
              onPress={() => addMethod(paymentMethod)}
            />
          ))}
      </ButtonRow>
    </>
  );
}
