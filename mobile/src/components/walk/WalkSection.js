import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isWithinWalkingRange } from '@perron/rules/walking';
import { useWalk } from '../../api/geography';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../theme/useTheme';
import Card from '../Card';
import QuerySection from '../QuerySection';
import SectionHeader from '../SectionHeader';
import { getWalkMapFeatures } from './getWalkMapFeatures';
import WalkSteps from './WalkSteps';
import WalkSummary from './WalkSummary';

/** A walk's map and steps, for a scrolling page. Renders nothing where it is too far to walk. */
export default function WalkSection({ from, to, wheelchair = false, destinationPin }) {
  const { t } = useTranslation();
  const { Map } = useDevice();
  const { colors } = useTheme();
  const isWalkable = isWithinWalkingRange(from, to);
  const query = useWalk(from, isWalkable ? to : null, wheelchair);
  if (!isWalkable) return null;
  const walk = query.data;

  return (
    <>
      <SectionHeader title={t('walk.title')}>
        {walk && <WalkSummary walk={walk} wheelchair={wheelchair} />}
      </SectionHeader>
      <QuerySection query={query}>
        <Card flush style={styles.mapFrame}>
          <Map
            label={t('shared.map')}
            style={styles.map}
            {...getWalkMapFeatures({ from, to, walk, destinationPin }, colors)}
          />
        </Card>
        <WalkSteps walk={walk} destinationLabel={to.label} />
      </QuerySection>
    </>
  );
}

const styles = StyleSheet.create({
  // A drag on the map scrolls the page.
  mapFrame: { pointerEvents: 'none' },
  map: { height: 190 },
});
