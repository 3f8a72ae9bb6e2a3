import { test } from '../support/fixtures.js';
import { holdRequests } from '../support/requests.js';
import { signInWithCompanions } from '../support/travellers.js';

test('Account while signed out', async ({ app, openApp, checkScreen }) => {
  await openApp();
  await app.selectTab('tabs.Account');
  await checkScreen('account-signed-out', app.getButton('signIn.title'));

  await app.pressButton('language.title');
  await checkScreen('account-language', app.getText('language.device'));
  await app.pressButton('common.back');

  await app.pressButton('about.title');
  await checkScreen('account-about', app.getHeading('about.privacy'));
});

test('Account while signed in', async ({ page, app, server, openApp, checkScreen }) => {
  await openApp({ token: (await signInWithCompanions(server)).token });
  await app.selectTab('tabs.Account');
  await checkScreen('account', app.getButton('account.signOut'));

  await app.pressButton('account.signOut');
  await checkScreen('account-sign-out-sheet', app.getText('account.signOutWarning'));
  await app.pressButton('common.cancel');

  await app.pressButton('account.delete');
  await checkScreen('account-delete-sheet', app.getText('account.deleteWarning'));
  await app.pressButton('common.cancel');

  await page.getByRole('button', { name: 'Sanne Verhoef' }).click();
  await checkScreen('account-profile', app.getHeading('account.profile'));
  await app.pressButton('common.back');

  await app.pressButton('savedMethods.title');
  await checkScreen('methods', app.getButton('savedMethods.remove'));

  await app.pressButton('savedMethods.remove');
  await checkScreen('methods-remove-sheet', app.getText('savedMethods.removeMessage'));
});

test('companions', async ({ page, app, server, openApp, checkScreen }) => {
  await openApp({ token: (await signInWithCompanions(server)).token });
  await app.selectTab('tabs.Account');
  await app.pressButton('companions.title');
  await checkScreen('companions', page.getByRole('button', { name: 'Milo' }));

  await page.getByRole('button', { name: 'Milo' }).click();
  await checkScreen('companion', app.getText('person.fareClass'));

  await app.fillField('person.name', '');
  await app.fillField('person.month', '13');
  await app.pressButton('common.save');
  await checkScreen('companion-invalid', app.getText('person.birthDateInvalid'));

  await app.pressButton('common.back');
  await checkScreen('companion-discard-sheet', app.getText('person.discardMessage'));
});

test('the empty lists of a new account', async ({ app, server, openApp, checkScreen }) => {
  await openApp({ token: (await server.signIn()).token });
  await app.selectTab('tabs.Account');

  await app.pressButton('companions.title');
  await checkScreen('companions-empty', app.getHeading('companions.emptyTitle'));
  await app.pressButton('common.back');

  await app.pressButton('savedMethods.title');
  await checkScreen('methods-empty', app.getHeading('savedMethods.emptyTitle'));
  await app.pressButton('common.back');

  await app.pressButton('orders.title');
  await checkScreen('orders-empty', app.getHeading('orders.emptyTitle'));
});

test('an order history that fails to load', async ({ page, app, server, openApp, checkScreen }) => {
  await openApp({ token: (await server.signIn()).token });
  const failRequests = await holdRequests(page, /\/api\/orders(\?|$)/);
  await app.selectTab('tabs.Account');
  await app.pressButton('orders.title');
  await checkScreen('orders-loading', page.getByRole('progressbar'));

  failRequests();
  await checkScreen('orders-error', app.getHeading('common.loadFailed'));
});
