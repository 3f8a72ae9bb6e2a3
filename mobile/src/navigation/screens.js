import accountScreens from '../screens/account/routes';
import checkoutScreens from '../screens/checkout/routes';
import guidanceScreens from '../screens/guidance/routes';
import onboardingScreens from '../screens/onboarding/routes';
import plannerScreens from '../screens/planner/routes';
import stopScreens from '../screens/stops/routes';
import supportScreens from '../screens/support/routes';
import swipeScreens from '../screens/swipe/routes';
import ticketScreens from '../screens/tickets/routes';

const { Planner, Results, NearbyStops, Tickets, Swipe, Account, ...fullScreens } = {
  ...onboardingScreens,
  ...plannerScreens,
  ...stopScreens,
  ...checkoutScreens,
  ...ticketScreens,
  ...guidanceScreens,
  ...swipeScreens,
  ...accountScreens,
  ...supportScreens,
};

export const PLAN_TAB_SCREENS = { Planner, Results, NearbyStops };
export const TAB_SCREENS = { Tickets, Swipe, Account };
export const FULL_SCREENS = fullScreens;
