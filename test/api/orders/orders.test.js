// The suites share one pair of servers (see fixture.js), because starting them takes seconds.
import './suites/checkout.js';
import './suites/confirmation.js';
import './suites/recovery.js';
import './suites/refunds.js';
import './suites/savedMethods.js';
import './suites/paymentPages.js';
import './suites/tickets.js';
import './suites/orderRecords.js';
import './suites/extension.js';
