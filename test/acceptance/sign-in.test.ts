import { findFreePort } from '@tuckloft/dev/server/free-port';
import { expect, test } from 'vitest';
import { openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { generateEmail } from '../support/system/hub-fixture';
import { expectAccessible, expectVisible } from '../support/browser/screen-assertions';

const { stack, cleanup } = await setUpBrowserSuite();

async function openSignIn() {
  const app = await openApp(cleanup, stack, { path: '/app/sign-in' });
  const email = generateEmail();
  await app.getField('Email').fill(` ${email.toUpperCase()} `);
  return { app, email };
}

test('a new account sees the empty state and the Add device button', async () => {
  const app = await openApp(cleanup, stack);

  await app.signIn();

  await expectVisible(app.getText('No storage device yet'));
  await expectVisible(app.getButton('Add device'));
  await expectAccessible(app.page);
});

test('a wrong code is refused beside its field', async () => {
  const { app, email } = await openSignIn();
  await app.getButton('Send code').click();
  await app.getField('6-digit code').waitFor();
  const wrongCode = stack.hub.mail.findSignInCode(email) === '111111' ? '222222' : '111111';

  await app.getField('6-digit code').fill(wrongCode);
  await app.getButton('Sign in').click();

  expect(await app.page.getByRole('alert').textContent()).toContain('That code is not right');
});

test('a server that does not answer is reported beside its address', async () => {
  const { app } = await openSignIn();

  await app.getButton('Change server').click();
  await app.getField('Server address').fill(`127.0.0.1:${await findFreePort()}`);
  await app.getButton('Send code').click();

  await expectVisible(app.getText('The server cannot be reached. Check the address'));
});

test('a refused token returns to Sign-in with the email filled in', async () => {
  const app = await openApp(cleanup, stack);
  const email = await app.signIn();
  const { client } = await stack.hub.signIn({ email });
  const { devices } = await client.call('GET /account/devices', {});

  for (const { id } of devices.filter(({ isCurrent }) => !isCurrent)) {
    await client.call('DELETE /account/devices/:id', { id });
  }

  await expectVisible(app.getText('You were signed out'));
  expect(await app.getField('Email').inputValue()).toBe(email);
});
