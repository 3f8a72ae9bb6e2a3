export const TRIP_STATUS_STYLES = {
  in_progress: { tone: 'success' },
  completed: { tone: 'success', icon: 'checkmark-sharp' },
  auto_closed: { tone: 'warning', icon: 'time-outline' },
  disputed: { tone: 'info', icon: 'hourglass-outline' },
};
