import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import LiveTime from '../../../components/journey/LiveTime';
import PlatformSign from '../../../components/journey/PlatformSign';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useIsLargeText } from '../../../theme/useFontScale';
import { useTheme } from '../../../theme/useTheme';
import RailSegment from './RailSegment';
import TimelineRow from './TimelineRow';

export default function TimelineStop({ item, modeAbove, modeBelow }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { leg, place, plannedAt, expectedAt, platform, plannedPlatform } = item;
  const isPinned = !modeBelow || leg.mode === 'walk';
  const rail = (
    <>
      <RailSegment mode={modeAbove} />
      {isPinned ? (
        <Icon name="location" color={modeBelow ? 'primaryIcon' : 'accentIcon'} />
      ) : (
        <View style={[styles.ring, { borderColor: colors[leg.mode] }]} />
      )}
      <RailSegment mode={modeBelow} />
    </>
  );
  return (
    <TimelineRow
      time={<LiveTime plannedAt={plannedAt} expectedAt={expectedAt} cancelled={leg.cancelled} />}
      rail={rail}
    >
      <Row spread wrap={isLargeText} style={styles.stop}>
        <Typography variant="label">{place.label}</Typography>
        <PlatformSign mode={leg.mode} platform={platform} plannedPlatform={plannedPlatform} />
      </Row>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  ring: { width: 17, height: 17, marginVertical: -1, borderRadius: 9, borderWidth: 4 },
  stop: { minHeight: 32 },
});
