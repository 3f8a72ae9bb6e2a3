import JourneyDetailScreen from './detail/JourneyDetailScreen';
import PlannerScreen from './home/PlannerScreen';
import PlaceSearchScreen from './places/PlaceSearchScreen';
import ResultsScreen from './results/ResultsScreen';

export default {
  Planner: PlannerScreen,
  PlaceSearch: PlaceSearchScreen,
  Results: ResultsScreen,
  JourneyDetail: JourneyDetailScreen,
};
