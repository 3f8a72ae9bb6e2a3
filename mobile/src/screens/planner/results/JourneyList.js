import { getDutchDate } from '@perron/rules/dutchTime';
import { getJourneyTags, sortJourneys } from '@perron/rules/journeys';
import { StyleSheet, View } from 'react-native';
import JourneyCard from '../../../components/journey/JourneyCard';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useQueryStore } from '../../../stores/queryStore';

export default function JourneyList({ journeys, onSelect }) {
  const { formatDay } = useFormatters();
  const { preference, time } = useQueryStore();
  const now = useNow();
  const requestedDate = getDutchDate(time ?? now);
  return (
    <View style={styles.list}>
      {sortJourneys(journeys, preference).map((journey) => {
        const tags = getJourneyTags(journey, journeys);
        const isOnRequestedDate = getDutchDate(journey.departAt) === requestedDate;
        return (
          <JourneyCard
            key={journey.id}
            journey={journey}
            tags={tags}
            highlighted={tags.includes(preference)}
            dayLabel={isOnRequestedDate ? null : formatDay(journey.departAt, now)}
            onPress={() => onSelect(journey, tags)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
