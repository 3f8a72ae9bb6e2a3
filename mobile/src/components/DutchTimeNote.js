import { DUTCH_TIME_ZONE } from '@perron/rules/dutchTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { useTranslation } from 'react-i18next';
import { useNow } from '../hooks/useNow';
import Notice from './Notice';

/** Renders only on a phone whose clock shows another time than Dutch clocks do. */
export default function DutchTimeNote() {
  const { t } = useTranslation();
  const now = new Date(useNow());
  const deviceOffsetMs = -now.getTimezoneOffset() * 60_000;
  if (deviceOffsetMs === getTimezoneOffset(DUTCH_TIME_ZONE, now)) return null;
  return <Notice icon="globe-outline" message={t('time.dutchTime')} />;
}
