import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/SwitchRow';
import { updateQuery, useQueryStore } from '../../../stores/queryStore';

export default function WheelchairSwitch() {
  const { t } = useTranslation();
  const isEnabled = useQueryStore((state) => state.wheelchair);
  return (
    <SwitchRow
      icon="wheelchair"
      label={t('planner.wheelchair')}
      hint={t('planner.stepFreeOnly')}
      value={isEnabled}
      onChange={(wheelchair) => updateQuery({ wheelchair })}
    />
  );
}
