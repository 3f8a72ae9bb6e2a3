// The suites share one test file, because loading the whole app takes seconds for each file.
import './app/account';
import './app/checkout';
import './app/help';
import './app/launch';
import './app/storedState';
import './app/swipe';
import './app/tickets';

// The presets have no network stack, so requests go through the Node build of axios.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
