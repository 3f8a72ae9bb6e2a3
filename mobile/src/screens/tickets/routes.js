import TicketDetailScreen from './TicketDetailScreen';
import TicketsScreen from './TicketsScreen';

export default { Tickets: TicketsScreen, TicketDetail: TicketDetailScreen };
