import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PlatformSign from '../../components/journey/PlatformSign';
import StopDot from '../../components/map/StopDot';
import Tag from '../../components/Tag';
import Typography from '../../components/Typography';
import StopRow from './StopRow';

export default function TimelineStop({ ride, stop, isPassed }) {
  const { t } = useTranslation();
  const { mode, platform, plannedPlatform } = ride.firstLeg;
  const isBoarding = stop === ride.stops[0];
  const isAlighting = stop === ride.stops[ride.stops.length - 1];
  const isEmphasized = (isBoarding || isAlighting) && !isPassed;
  const lineState = isPassed ? 'passed' : 'ahead';
  const textProps = {
    weight: isEmphasized ? 'semibold' : 'regular',
    color: isPassed ? 'muted' : 'text',
    style: stop.skipped && styles.skipped,
  };

  return (
    <StopRow
      mode={mode}
      lineAbove={isBoarding ? 'none' : lineState}
      lineBelow={isAlighting ? 'none' : lineState}
      instant={stop.arriveAt}
      timeColor={textProps.color}
      marker={
        <View style={isPassed && styles.passed}>
          <StopDot large={isEmphasized} color={isAlighting ? 'accentIcon' : mode} />
        </View>
      }
    >
      <Typography variant={isEmphasized ? 'label' : 'detail'} {...textProps}>
        {stop.label}
      </Typography>
      {isBoarding && !isPassed && (
        <PlatformSign mode={mode} platform={platform} plannedPlatform={plannedPlatform} />
      )}
      {stop.skipped && <Tag tone="danger" label={t('journeyStatus.stop_skipped')} />}
      {isAlighting && !stop.skipped && <Tag tone="warning" label={t('guidance.getOff')} />}
    </StopRow>
  );
}

const styles = StyleSheet.create({
  passed: { opacity: 0.35 },
  skipped: { textDecorationLine: 'line-through' },
});
