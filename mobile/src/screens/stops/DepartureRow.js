import { StyleSheet, useWindowDimensions, View } from 'react-native';
import LineBadge from '../../components/journey/LineBadge';
import LiveTime from '../../components/journey/LiveTime';
import PlatformSign from '../../components/journey/PlatformSign';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useDepartureTexts } from './useDepartureTexts';

const MIN_DIRECTION_WIDTH = 84;

export default function DepartureRow({ departure, hasCountdown = false, style }) {
  const { fontScale } = useWindowDimensions();
  const { countdown, label } = useDepartureTexts(departure);
  const { cancelled } = departure;
  return (
    <View accessible role="group" aria-label={label} style={style}>
      <Row aria-hidden wrap>
        <LineBadge mode={departure.mode} line={departure.line} style={styles.badge} />
        <Typography
          variant={hasCountdown ? 'body' : 'detail'}
          style={[styles.direction, { flexBasis: MIN_DIRECTION_WIDTH * fontScale }]}
        >
          {departure.direction}
        </Typography>
        <Row gap={10} style={styles.timeAndPlatform}>
          <View style={styles.times}>
            <LiveTime
              plannedAt={departure.plannedDepartAt}
              expectedAt={departure.departAt}
              cancelled={cancelled}
            />
            {(hasCountdown || cancelled) && (
              <Typography variant="tag" weight="medium" color={cancelled ? 'dangerText' : 'muted'}>
                {countdown}
              </Typography>
            )}
          </View>
          <View style={styles.platform}>
            <PlatformSign
              platform={departure.platform}
              plannedPlatform={departure.plannedPlatform}
            />
          </View>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 54 },
  direction: { flexGrow: 1 },
  timeAndPlatform: { marginStart: 'auto' },
  times: { alignItems: 'flex-end' },
  platform: { minWidth: 37, alignItems: 'flex-end' },
});
