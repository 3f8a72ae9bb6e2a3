import { summarizeJourney } from '@perron/rules/orderJourneys';
import Card from '../../components/Card';
import { findAssistanceNotice } from '../../components/journey/findAssistanceNotice';
import LegChain from '../../components/journey/LegChain';
import LegNotices from '../../components/journey/LegNotices';
import RouteSummary from '../../components/orders/RouteSummary';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';

export default function JourneySummaryCard({ journey }) {
  const { formatDate, formatDuration } = useFormatters();
  const summary = summarizeJourney(journey);
  const assistanceNotice = findAssistanceNotice(journey);
  return (
    <Card>
      <RouteSummary journey={summary} />
      <Row wrap spread>
        <LegChain legs={summary.legs} />
        <Typography
          variant="detail"
          color="muted"
        >{`${formatDate(summary.departAt)} · ${formatDuration(summary.durationMin)}`}</Typography>
      </Row>
      {assistanceNotice && <LegNotices notices={[assistanceNotice]} />}
    </Card>
  );
}
