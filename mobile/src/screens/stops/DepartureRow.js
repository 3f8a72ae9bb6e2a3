import { StyleSheet, View } from 'react-native';
import LineBadge from '../../components/journey/LineBadge';
import LiveTime from '../../components/journey/LiveTime';
import PlatformSign from '../../components/journey/PlatformSign';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFontScale } from '../../theme/useFontScale';
import { useDepartureTexts } from './useDepartureTexts';

const MIN_SERVICE_WIDTH = 110;

export default function DepartureRow({ departure, hasCountdown = false, style }) {
  const fontScale = useFontScale();
  const { countdown, label } = useDepartureTexts(departure);
  const { cancelled } = departure;
  return (
    <View accessible role="group" aria-label={label} style={style}>
      <Row aria-hidden wrap>
        <Row wrap style={[styles.service, { flexBasis: MIN_SERVICE_WIDTH * fontScale }]}>
          <LineBadge mode={departure.mode} line={departure.line} style={styles.badge} />
          <Typography variant={hasCountdown ? 'body' : 'detail'}>{departure.direction}</Typography>
        </Row>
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
              mode={departure.mode}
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
  service: { flexGrow: 1 },
  timeAndPlatform: { marginStart: 'auto' },
  times: { alignItems: 'flex-end' },
  platform: { minWidth: 37, alignItems: 'flex-end' },
});
