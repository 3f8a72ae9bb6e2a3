import { PREFERENCES } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import PillGroup from '../../../components/PillGroup';
import { updateQuery, useQueryStore } from '../../../stores/queryStore';

const ICON_BY_PREFERENCE = { fastest: 'flash', cheapest: 'pricetag', greenest: 'leaf' };

export default function PreferenceSwitch() {
  const { t } = useTranslation();
  const selectedPreference = useQueryStore((state) => state.preference);
  const options = PREFERENCES.map((value) => ({
    value,
    label: t(`preferences.${value}`),
    icon: `${ICON_BY_PREFERENCE[value]}${value === selectedPreference ? '' : '-outline'}`,
  }));
  return (
    <PillGroup
      label={t('planner.sortBy')}
      options={options}
      value={selectedPreference}
      onChange={(preference) => updateQuery({ preference })}
    />
  );
}
