import { useTranslation } from 'react-i18next';
import { useWalk } from '../../api/geography';
import QuerySection from '../../components/QuerySection';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import { getWalkMapFeatures } from '../../components/walk/getWalkMapFeatures';
import WalkSteps from '../../components/walk/WalkSteps';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme/useTheme';
import MapSheetLayout from './MapSheetLayout';

export default function WalkDirectionsScreen({ navigation, route }) {
  const { from, to, wheelchair = false } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatDuration } = useFormatters();
  const query = useWalk(from, to, wheelchair);
  const walk = query.data;

  function describeWalk() {
    const duration = formatDuration(walk.durationMin);
    const isKnownStepFree = wheelchair && !walk.estimated;
    return isKnownStepFree
      ? t('journey.walkStepFree', { duration })
      : t('journey.walk', { duration });
  }

  const features = getWalkMapFeatures({ from, to, walk }, colors);
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('walk.title')} onBack={navigation.goBack} />}
    >
      <MapSheetLayout
        map={{ label: t('shared.map'), ...features }}
        sheetFraction={0.5}
        title={walk ? describeWalk() : to.label}
        accessory={
          walk && <Typography color="muted">{formatDistance(walk.distanceMeters)}</Typography>
        }
      >
        <QuerySection query={query}>
          <WalkSteps walk={walk} destinationLabel={to.label} />
        </QuerySection>
      </MapSheetLayout>
    </Screen>
  );
}
