import { isRide } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconCircle from '../../components/IconCircle';
import LegNotices from '../../components/journey/LegNotices';
import PlatformSign from '../../components/journey/PlatformSign';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import {
  describeAlert,
  describeArrival,
  describeLine,
  describeWalk,
} from '../../guidance/describeAlert';
import { useFormatters } from '../../i18n/useFormatters';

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
        <ListRow
          key={alert.id}
          icon="swap-horizontal"
          tone="warning"
          title={describeAlert(alert).title}
          subtitle={describeAlert(alert).body}
          trailing={
            <PlatformSign
              large
              mode={alert.ride.lastLeg.mode}
              platform={alert.platform}
              plannedPlatform={alert.plannedPlatform}
            />
          }
        />
      ))}
      {laterRides.map(({ firstLeg: leg, lastLeg: arrivalLeg }) => (
        <View key={leg.tripId}>
          <ListRow
            leading={<IconCircle icon={leg.mode} background={leg.mode} foreground="onFill" />}
            title={t('guidance.nextRide', {
              line: describeLine(leg),
              time: formatTime(leg.departAt),
            })}
            subtitle={describeArrival(arrivalLeg)}
            trailing={
              <PlatformSign
                large
                mode={leg.mode}
                platform={leg.platform}
                plannedPlatform={leg.plannedPlatform}
              />
            }
          />
          {leg.notices.length > 0 && (
            <View style={styles.notices}>
              <LegNotices notices={leg.notices} />
            </View>
          )}
        </View>
      ))}
      {!isRide(lastLeg) && (
        <ListRow
          icon="walk"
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
