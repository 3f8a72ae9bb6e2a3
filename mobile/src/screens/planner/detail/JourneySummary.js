import { StyleSheet, View } from 'react-native';
import JourneyTags from '../../../components/journey/JourneyTags';
import JourneyTimes from '../../../components/journey/JourneyTimes';
import LiveTag from '../../../components/journey/LiveTag';
import { useJourneyTexts } from '../../../components/journey/useJourneyTexts';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';

export default function JourneySummary({ journey, tags }) {
  const { formatDay, formatDuration } = useFormatters();
  const { describeCo2, describeTransfers } = useJourneyTexts();
  const now = useNow();
  const facts = [
    formatDay(journey.departAt, now),
    formatDuration(journey.durationMin),
    describeTransfers(journey),
    describeCo2(journey),
  ];
  return (
    <View style={styles.summary}>
      <Row wrap spread>
        <JourneyTimes journey={journey} />
        <LiveTag updatedAt={journey.legs.find((leg) => leg.live)?.live.updatedAt} />
      </Row>
      <Typography variant="detail" color="muted">
        {facts.join(' · ')}
      </Typography>
      <JourneyTags journey={journey} tags={tags} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
});
