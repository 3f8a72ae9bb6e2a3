import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ModePin from '../../components/map/ModePin';
import Typography from '../../components/Typography';
import StopRow from './StopRow';
import TimelineStop from './TimelineStop';

// Keeps the vehicle's row on screen during a ride with many stops.
const MAX_PASSED_STOP_COUNT = 3;

export default function StopTimeline({ ride, lastPassedIndex, now }) {
  const { t } = useTranslation();
  const { mode } = ride.firstLeg;
  const vehicleRow = (
    <StopRow
      mode={mode}
      instant={now}
      timeColor="infoText"
      marker={<ModePin round mode={mode} />}
      lineAbove="passed"
      lineBelow="ahead"
    >
      <Typography variant="detail" weight="semibold" color="infoText">
        {t('guidance.youAreHere')}
      </Typography>
    </StopRow>
  );

  return (
    <View role="list">
      {ride.stops.map(
        (stop, stopIndex) =>
          stopIndex > lastPassedIndex - MAX_PASSED_STOP_COUNT && (
            <Fragment key={stopIndex}>
              <TimelineStop ride={ride} stop={stop} isPassed={stopIndex <= lastPassedIndex} />
              {stopIndex === lastPassedIndex && vehicleRow}
            </Fragment>
          ),
      )}
    </View>
  );
}
