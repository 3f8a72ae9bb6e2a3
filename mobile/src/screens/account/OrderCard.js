import { getDutchDate } from '@perron/rules/dutchTime';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import RouteSummary from '../../components/orders/RouteSummary';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import OrderStatusTag from './OrderStatusTag';

export default function OrderCard({ order, onPress }) {
  const { formatCalendarDate, formatPrice } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Row wrap spread>
        <Typography variant="detail" color="muted">
          {formatCalendarDate(getDutchDate(order.journey.departAt))}
        </Typography>
        <OrderStatusTag status={order.status} />
      </Row>
      <RouteSummary journey={order.journey} />
      <Divider />
      <Row wrap spread>
        <Typography variant="detail" color="muted">
          {order.reference}
        </Typography>
        <Typography tabular variant="header">
          {formatPrice(order.totalCents)}
        </Typography>
      </Row>
    </Card>
  );
}
