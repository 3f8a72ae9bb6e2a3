import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTickets } from '../../api/tickets';
import { groupTicketsByPeriod } from '../../components/tickets/ticketLists';
import { useNow } from '../../hooks/useNow';
import TicketList from './TicketList';
import TicketTabBar from './TicketTabBar';

const Tab = createBottomTabNavigator();

export default function TicketsScreen({ navigation }) {
  const { tickets, query } = useTickets();
  const now = useNow();
  const ticketsByPeriod = groupTicketsByPeriod(tickets, now);
  const hasOnlyUpcoming =
    ticketsByPeriod.active.length === 0 && ticketsByPeriod.upcoming.length > 0;

  return (
    <Tab.Navigator
      initialRouteName={hasOnlyUpcoming ? 'upcoming' : 'active'}
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <TicketTabBar {...props} ticketsByPeriod={ticketsByPeriod} />}
    >
      {Object.entries(ticketsByPeriod).map(([period, periodTickets]) => (
        <Tab.Screen key={period} name={period}>
          {() => (
            <TicketList
              period={period}
              tickets={periodTickets}
              query={query}
              now={now}
              onOpen={navigation.navigate}
            />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
