import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import LiveTime from '../../../components/journey/LiveTime';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import RailSegment from './RailSegment';
import TimelineRow from './TimelineRow';

export default function IntermediateStop({ stop, mode }) {
  const { t } = useTranslation();
  const time = (
    <LiveTime
      variant="detail"
      color="muted"
      plannedAt={stop.plannedDepartAt}
      expectedAt={stop.departAt}
      cancelled={stop.skipped}
    />
  );
  return (
    <TimelineRow time={time} rail={<RailSegment mode={mode} />}>
      <Row wrap testID="intermediate-stop" style={styles.stop}>
        <Typography variant="detail" color="muted">
          {stop.label}
        </Typography>
        {stop.skipped && <Tag tone="danger" label={t('journeyStatus.stop_skipped')} />}
      </Row>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  stop: { paddingVertical: 5 },
});
