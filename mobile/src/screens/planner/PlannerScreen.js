import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

export default function PlannerScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader title={t('planner.title')} />} />;
}
