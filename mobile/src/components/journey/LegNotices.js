import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import Notice from '../Notice';
import { showErrorToast } from '../toasts';

const APPEARANCE_BY_TYPE = {
  assistance_required: { tone: 'info', icon: 'wheelchair' },
  assistance_booked_only: { tone: 'warning', icon: 'wheelchair' },
  booking_required: { tone: 'warning', icon: 'call-outline' },
  replacement_bus: { tone: 'info', icon: 'bus' },
  supplement: { tone: 'neutral', icon: 'pricetag-outline' },
  tight_change: { tone: 'warning', icon: 'timer-outline' },
  boarding_skipped: { tone: 'danger', icon: 'alert-circle-outline' },
  alighting_skipped: { tone: 'danger', icon: 'alert-circle-outline' },
  inaccessible_platform: { tone: 'danger', icon: 'wheelchair' },
  alert: { tone: 'warning', icon: 'warning-outline' },
};

function selectTranslation(textByLanguage, tag) {
  return textByLanguage[tag] ?? textByLanguage.en ?? Object.values(textByLanguage)[0];
}

export default function LegNotices({ notices }) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const { formatPrice } = useFormatters();
  const { tag } = useLanguage();

  function getContent({ type, header, description, cents, phone }) {
    if (type === 'alert')
      return {
        title: selectTranslation(header, tag),
        message: selectTranslation(description, tag),
      };
    return {
      message: t(`notices.${type}`, { price: cents && formatPrice(cents) }),
      action: phone && {
        label: phone,
        icon: 'call',
        onPress: () => browser.openUrl(`tel:${phone.replaceAll(' ', '')}`).catch(showErrorToast),
      },
    };
  }

  return notices.map((notice, index) => (
    <Notice key={index} {...APPEARANCE_BY_TYPE[notice.type]} {...getContent(notice)} />
  ));
}
