import {randomUUID} from 'node:crypto';
import {screen, userEvent} from '@testing-library/react-native';
import {latestCode} from '../dev/apiClient.mjs';
import {press, renderApp} from './support/renderApp';

test('signing in keeps the token and lands on the tabs', async () => {
  const email = `${randomUUID()}@example.test`;
  const {serverUrl, tokenStore} = await renderApp();

  await press('Sign in');
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await press('Send code');
  await userEvent.paste(
    await screen.findByLabelText('Sign-in code'),
    await latestCode(serverUrl, email),
  );
  await userEvent.paste(await screen.findByLabelText('Display name'), 'Ada');
  await press('Continue');

  expect(await screen.findByRole('tab', {name: 'Discover'})).toBeSelected();
  expect(tokenStore.save).toHaveBeenCalledTimes(1);
});
