import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenHeader from '../../../components/ScreenHeader';
import { useQueryStore } from '../../../stores/queryStore';
import OptionsSheet from '../options/OptionsSheet';
import { getPlaceLabel } from '../places/getPlaceLabel';
import TimeButton from './TimeButton';

export default function ResultsHeader({ onBack, children }) {
  const { t } = useTranslation();
  const { from, to } = useQueryStore();
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        compact
        title={t('journey.fromTo', { from: getPlaceLabel(from, t), to: getPlaceLabel(to, t) })}
        subtitleButton={<TimeButton />}
        onBack={onBack}
        action={{
          icon: 'options-outline',
          label: t('options.title'),
          onPress: () => setIsOptionsSheetOpen(true),
        }}
      >
        {children}
      </ScreenHeader>
      {isOptionsSheetOpen && <OptionsSheet onClose={() => setIsOptionsSheetOpen(false)} />}
    </>
  );
}
