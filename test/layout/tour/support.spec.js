import { test } from '../support/fixtures.js';

test('Help and chat', async ({ page, app, phone, server, openApp, checkScreen }) => {
  await openApp({ token: (await server.signIn()).token });
  await app.selectTab('tabs.Account');
  await app.pressButton('help.title');
  await app.pressButton('faqQuestions.planning');
  await checkScreen('help', app.getText('faqAnswers.planning'));

  await app.pressButton('help.chat');
  await checkScreen('help-chat-empty', app.getHeading('chat.emptyTitle'));

  await app.fillField('chat.message', 'Is my train to Maastricht running?');
  await app.pressButton('chat.send');
  await checkScreen('help-chat', page.getByRole('log'));

  await phone.changeClock({ now: '2027-03-09T23:30:00+01:00' });
  await checkScreen('help-chat-closed', app.getText('errors.support_closed'));

  await app.pressButton('common.back');
  await checkScreen('help-closed', app.getHeading('help.closedUntilTomorrow'));
});
