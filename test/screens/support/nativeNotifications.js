// Mocks the native side of expo-notifications, so that its JavaScript runs for real. Import this
// module before the library.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

export const scheduler = {
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
};
export const channelManager = { setNotificationChannelAsync: jest.fn() };
export const permissions = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
export const emitter = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
};

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationsEmitter: emitter,
  ExpoTopicSubscriptionModule: {},
});
