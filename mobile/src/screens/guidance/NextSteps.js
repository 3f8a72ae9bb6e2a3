import { isRide } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LegNotices from '../../components/journey/LegNotices';
import ListGroup from '../../components/ListGroup';
import {
  describeAlert,
  describeArrival,
  describeLine,
  describeWalk,
} from '../../guidance/describeAlert';
import { useFormatters } from '../../i18n/useFormatters';
import StepRow from './StepRow';

/** What follows the current ride: its new arrival platform, the later rides and the last walk. */
export default function NextSteps({ trip: { journey, progress, dueAlerts } }) {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatters();
  const platformAlerts = dueAlerts.filter((alert) => alert.type === 'arrivalPlatform');
  const laterRides = progress.rides.slice(1);
  const lastLeg = journey.legs[journey.legs.length - 1];
  if (platformAlerts.length === 0 && laterRides.length === 0 && isRide(lastLeg)) return null;

  return (
    <ListGroup>
      {platformAlerts.map((alert) => (
        <StepRow
          key={alert.id}
          icon="swap-horizontal"
          color="accent"
          title={t('guidance.platformChange')}
          subtitle={describeAlert(alert).body}
          platform={alert.platform}
          plannedPlatform={alert.plannedPlatform}
        />
      ))}
      {laterRides.map(({ firstLeg: leg, lastLeg: arrivalLeg }) => (
        <View key={leg.tripId}>
          <StepRow
            icon={leg.mode}
            color={leg.mode}
            title={t('guidance.nextRide', {
              line: describeLine(leg),
              time: formatTime(leg.departAt),
            })}
            subtitle={describeArrival(arrivalLeg)}
            platform={leg.platform}
            plannedPlatform={leg.plannedPlatform}
          />
          {leg.notices.length > 0 && (
            <View style={styles.notices}>
              <LegNotices leg={leg} />
            </View>
          )}
        </View>
      ))}
      {!isRide(lastLeg) && (
        <StepRow
          icon="walk"
          color="primary"
          title={describeWalk(lastLeg)}
          subtitle={formatDistance(lastLeg.distanceMeters)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8, paddingHorizontal: 14, paddingBottom: 12 },
});
