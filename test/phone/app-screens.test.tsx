import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './app-fixture';

configure({ asyncUtilTimeout: 3_000 });

async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

test('signing in leads from Welcome to the list of devices', async () => {
  await renderApp({ isSignedIn: false });

  await pressText('Get started');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'owner@example.com');
  await pressText('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await pressText('Sign in');

  expect(await screen.findByText('2 GB of 500 GB used')).toBeOnTheScreen();
});

test.each([
  ['Pairing', ['Add device'], 'Pair a device'],
  ['the quota sheet', ['Study PC', 'Quota'], '2 GB in use'],
  ['a member', ['Study PC', 'Members', 'member'], 'Remove access'],
  ['the invitation sheet', ['Study PC', 'Members', 'Invite someone'], 'Create code'],
  ['Plus', ['Settings', 'Plan'], 'This server does not sell Plus.'],
  ['Files', ['Files'], 'Documents'],
])('%s renders with native components', async (_name, pressedTexts, expectedText) => {
  await renderApp({ isSignedIn: true });

  for (const text of pressedTexts) await pressText(text);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
