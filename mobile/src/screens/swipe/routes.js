import SwipeHistoryScreen from './SwipeHistoryScreen';
import SwipePassScreen from './SwipePassScreen';
import SwipeScreen from './SwipeScreen';
import SwipeTripScreen from './SwipeTripScreen';

export default {
  Swipe: SwipeScreen,
  SwipePass: SwipePassScreen,
  SwipeHistory: SwipeHistoryScreen,
  SwipeTrip: SwipeTripScreen,
};
