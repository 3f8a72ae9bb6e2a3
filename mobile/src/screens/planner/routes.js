import PlannerScreen from './PlannerScreen';

export default { Planner: PlannerScreen };
