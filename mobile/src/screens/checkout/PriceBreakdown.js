import { needsTicket } from '@perron/rules/totals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import AmountRow from '../../components/orders/AmountRow';
import { useFormatters } from '../../i18n/useFormatters';

export default function PriceBreakdown({ price, adultFareCents, classMultipliers }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  function describeFare(fareClass) {
    const className = t(`fareClasses.${fareClass}`);
    const percent = Math.round(classMultipliers[fareClass] * 100);
    if (percent === 100) return className;
    return t('checkout.classShare', {
      fareClass: className,
      percent,
      price: formatPrice(adultFareCents),
    });
  }

  return (
    <Card style={styles.card}>
      {price.travellers.filter(needsTicket).map(({ id, fareClass, priceCents }) => (
        <AmountRow key={id} label={describeFare(fareClass)} value={formatPrice(priceCents)} />
      ))}
      <AmountRow variant="highlight" label={t('receipt.fee')} value={formatPrice(price.feeCents)} />
      <Divider />
      <AmountRow
        variant="total"
        label={t('checkout.total')}
        value={formatPrice(price.totalCents)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 10 },
});
