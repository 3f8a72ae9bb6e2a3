import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenHeader from '../../../components/ScreenHeader';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useQueryStore } from '../../../stores/queryStore';
import OptionsSheet from '../options/OptionsSheet';
import PreferenceSwitch from '../options/PreferenceSwitch';
import { getPlaceLabel } from '../places/getPlaceLabel';

export default function ResultsHeader({ onBack }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { from, to, time, timeMode } = useQueryStore();
  const now = useNow();
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const dayAndTime = { day: formatDay(time ?? now, now), time: formatTime(time ?? now) };
  return (
    <ScreenHeader
      compact
      title={t('journey.fromTo', { from: getPlaceLabel(from, t), to: getPlaceLabel(to, t) })}
      subtitle={
        timeMode === 'depart' ? t('time.departAt', dayAndTime) : t('time.arriveBy', dayAndTime)
      }
      onBack={onBack}
      action={{
        icon: 'options-outline',
        label: t('options.title'),
        onPress: () => setIsOptionsSheetOpen(true),
      }}
    >
      <PreferenceSwitch />
      {isOptionsSheetOpen && <OptionsSheet onClose={() => setIsOptionsSheetOpen(false)} />}
    </ScreenHeader>
  );
}
