import { useTranslation } from 'react-i18next';

import { useSavedMethods } from '../../api/paymentMethods';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import {
  getPaymentMethodLabel,
  PAYMENT_METHOD_ICONS,
} from '../../components/orders/paymentMethodLabels';
import Row from '../../components/Row';
import Typography from '../../components/Typography';

/** The last row of a card: the newest saved method, which is the one that pays for swipe trips. */
export default function PayingMethodRow() {
  const { t } = useTranslation();
  const method = useSavedMethods().data?.[0];
  if (!method) return null;
  return (
    <>
      <Divider />
      <Row accessible wrap spread>
        <Row gap={10}>
          <Icon name={PAYMENT_METHOD_ICONS[method.paymentMethod]} color="muted" />
          <Typography variant="detail" weight="medium">
            {getPaymentMethodLabel(method)}
          </Typography>
        </Row>
        <Typography variant="detail" color="muted">
          {t('swipe.chargedLater')}
        </Typography>
      </Row>
    </>
  );
}
