import Card from '../../components/Card';
import Divider from '../../components/Divider';
import LegNotices from '../../components/journey/LegNotices';
import LineAndDirection from '../../components/journey/LineAndDirection';
import LiveTag from '../../components/journey/LiveTag';
import Notice from '../../components/Notice';
import { describeWalk } from '../../guidance/describeAlert';
import Countdown from './Countdown';
import StopTimeline from './StopTimeline';

export default function RideCard({ trip: { progress, now, dueAlerts } }) {
  const { phase, leg, rides, lastPassedIndex } = progress;
  const [ride] = rides;
  const liveLeg = [leg, ...ride.legs].find((candidate) => candidate.live);
  const hasWalkBanner = dueAlerts.some((alert) => alert.type === 'transfer');

  return (
    <Card>
      <LineAndDirection mode={leg.mode} line={leg.line} direction={ride.lastLeg.direction}>
        <LiveTag updatedAt={liveLeg?.live.updatedAt} />
      </LineAndDirection>
      <Countdown progress={progress} />
      {phase === 'boarding' && ride.walkBefore && !hasWalkBanner && (
        <Notice icon="walk" message={describeWalk(ride.walkBefore, leg)} />
      )}
      {ride.legs.map((rideLeg, legIndex) => (
        <LegNotices key={legIndex} notices={rideLeg.notices} />
      ))}
      <Divider />
      <StopTimeline ride={ride} lastPassedIndex={lastPassedIndex} now={now} />
    </Card>
  );
}
