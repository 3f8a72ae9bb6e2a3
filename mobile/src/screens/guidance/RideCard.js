import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import LegNotices from '../../components/journey/LegNotices';
import LineBadge from '../../components/journey/LineBadge';
import LiveTag from '../../components/journey/LiveTag';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { describeWalk } from '../../guidance/describeAlert';
import Countdown from './Countdown';
import StopTimeline from './StopTimeline';

export default function RideCard({ trip: { progress, now } }) {
  const { t } = useTranslation();
  const { phase, leg, rides, lastPassedIndex } = progress;
  const [ride] = rides;
  const liveLeg = [leg, ...ride.legs].find((candidate) => candidate.live);
  return (
    <Card>
      <Row wrap spread>
        <Row wrap>
          <LineBadge mode={leg.mode} line={leg.line} />
          <Typography variant="detail" color="muted">
            {t('journey.towards', { direction: ride.lastLeg.direction })}
          </Typography>
        </Row>
        <LiveTag updatedAt={liveLeg?.live.updatedAt} />
      </Row>
      <Countdown progress={progress} />
      {phase === 'boarding' && ride.walkBefore && (
        <Notice icon="walk" message={describeWalk(ride.walkBefore, leg)} />
      )}
      {ride.legs.map((rideLeg, legIndex) => (
        <LegNotices key={legIndex} leg={rideLeg} />
      ))}
      <Divider />
      <StopTimeline ride={ride} lastPassedIndex={lastPassedIndex} now={now} />
    </Card>
  );
}
