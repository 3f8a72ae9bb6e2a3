import { queryClient } from '../api/queryClient';
import { showErrorToast } from '../components/toasts';
import { useDevice } from '../device/DeviceContext';
import { startPaymentPoll } from '../stores/paymentPollStore';

export function usePaymentPage() {
  const { browser } = useDevice();
  const returnUrl = browser.createReturnUrl('payment');

  /** The browser's result is ignored: Android can report a completed payment as dismissed. */
  async function openPaymentPage(url) {
    startPaymentPoll();
    await browser.openAuthSession(url, returnUrl).catch(showErrorToast);
    startPaymentPoll();
    queryClient.invalidateQueries({ queryKey: ['order'] });
    queryClient.invalidateQueries({ queryKey: ['methodSetup'] });
  }

  return { returnUrl, openPaymentPage };
}
