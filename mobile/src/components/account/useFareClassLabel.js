import { FREE_FARE_CLASS } from '@perron/rules/fareClasses';
import { useTranslation } from 'react-i18next';
import { useFares } from '../../api/fares';

/** Returns a function that names a fare class with its discount, such as "Child 4–11 · 50% off". */
export function useFareClassLabel() {
  const { t } = useTranslation();
  const classMultipliers = useFares().data?.classMultipliers;

  function getDiscountText(fareClass) {
    if (fareClass === FREE_FARE_CLASS) return t('checkout.noTicketNeeded');
    const percent = Math.round((1 - (classMultipliers?.[fareClass] ?? 1)) * 100);
    return percent > 0 ? t('checkout.discount', { percent }) : null;
  }

  return (fareClass) =>
    [t(`fareClasses.${fareClass}`), getDiscountText(fareClass)].filter(Boolean).join(' · ');
}
