import { getLegMinutes } from '@perron/rules/journeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import LegNotices from '../../../components/journey/LegNotices';
import LineAndDirection from '../../../components/journey/LineAndDirection';
import { useJourneyTexts } from '../../../components/journey/useJourneyTexts';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useFormatters } from '../../../i18n/useFormatters';
import { TOUCH_TARGET } from '../../../theme/metrics';
import IntermediateStop from './IntermediateStop';
import RailSegment from './RailSegment';
import TimelineRow from './TimelineRow';

export default function TimelineRide({ item: { leg } }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { describePrice } = useJourneyTexts();
  const [isExpanded, setIsExpanded] = useState(false);
  const stopCountLabel = t('journey.stops', { count: leg.stopCount });
  const duration = (
    <Typography variant="tag" weight="regular" color="muted">
      {formatDuration(getLegMinutes(leg))}
    </Typography>
  );

  return (
    <>
      <TimelineRow time={duration} rail={<RailSegment mode={leg.mode} />}>
        <View testID="ride" style={styles.ride}>
          <LineAndDirection mode={leg.mode} line={leg.line} direction={leg.direction}>
            {leg.cancelled && <Tag tone="danger" label={t('journey.cancelled')} />}
          </LineAndDirection>
          <Row wrap>
            {leg.stops.length > 0 && (
              <Touchable
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.stopsToggle}
              >
                <Typography variant="detail" weight="semibold" color="primaryText">
                  {stopCountLabel}
                </Typography>
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={14}
                  color="primaryText"
                />
              </Touchable>
            )}
            <Typography variant="detail" color="muted">
              {leg.operatorName}
            </Typography>
            {leg.accessible && (
              <View accessible role="img" aria-label={t('journey.accessible')}>
                <Icon name="wheelchair" size={14} color="muted" />
              </View>
            )}
            <Typography tabular variant="detail" weight="semibold" style={styles.fare}>
              {describePrice(leg.fareCents)}
            </Typography>
          </Row>
          <LegNotices notices={leg.notices} />
        </View>
      </TimelineRow>
      {isExpanded &&
        leg.stops.map((stop, index) => (
          <IntermediateStop key={index} stop={stop} mode={leg.mode} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  ride: { gap: 7, paddingVertical: 10 },
  stopsToggle: {
    minHeight: TOUCH_TARGET,
    marginVertical: -13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  fare: { marginStart: 'auto' },
});
