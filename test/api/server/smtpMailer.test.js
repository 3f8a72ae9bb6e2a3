import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpMailer } from '@perron/server/adapters/smtpMailer';
import { mailAdapterSettings } from '@perron/server/config/coreSettings';
import { parseSettings } from '@perron/server/config/parseSettings';
import { startSmtpServer } from '../../support/production/smtpServer.js';

test('the error for a refused mail has the status code and not the recipient', async (t) => {
  const smtp = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} is unknown`)),
  });
  t.after(smtp.close);
  const mailer = createSmtpMailer({
    settings: parseSettings(mailAdapterSettings, smtp.environment),
  });

  await assert.rejects(
    mailer.send({ to: 'sam@example.org', subject: 'Receipt', text: 'Paid' }),
    ({ stack }) => stack.includes('550') && !stack.includes('sam@'),
  );
});
