import {randomInt, randomUUID} from 'node:crypto';
import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import {createApiClient, signIn} from '../../dev/apiClient.mjs';
import {createMemorySocket} from '../../dev/memorySocket';
import {createRecordingPush} from '../../dev/recordingPush';
import {PORTLAND} from '../../dev/samples.mjs';
import {navigationRef, openWhenReady} from '../../src/navigation/openWhenReady';

const serverUrl = process.env.TEST_SERVER_URL;

// With a real server and real timers, updates arrive when they will, as on a phone,
// and not inside act(). These tests wait for what they expect instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The cache is saved on a short delay, whose timer would outlive the last test.
afterAll(() => new Promise(resolve => setTimeout(resolve, 600)));

/** A new account on the test server, which is also an API client. */
export const signUp = (displayName, profile) =>
  signIn(serverUrl, {
    email: `${randomUUID()}@example.test`,
    displayName,
    ...profile,
  });

/** The seeded Pro account, with its groups, games and notices. */
export function seededPro() {
  const {id, token} = JSON.parse(process.env.TEST_PRO_SESSION);
  return {id, token, ...createApiClient(serverUrl, token)};
}

function fakeServices(person) {
  const socket = createMemorySocket();
  return {
    serverUrl,
    socket,
    createSocket: () => socket,
    tokenStore: {
      read: async () => person && {userId: person.id, token: person.token},
      save: jest.fn(),
      clear: jest.fn(),
    },
    network: {subscribe: () => () => {}},
    links: {
      initialUrl: async () => null,
      subscribe: () => () => {},
      open: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    locale: {
      uses24HourClock: () => true,
      timezone: () => 'America/Los_Angeles',
    },
    location: {locate: async () => PORTLAND},
    share: {text: jest.fn(async () => {}), file: jest.fn(async () => {})},
    clipboard: {copy: jest.fn(async () => {})},
    haptics: {tick: jest.fn(), tap: jest.fn(), success: jest.fn()},
    keepAwake: {start: jest.fn(), stop: jest.fn()},
    randomUint32: () => randomInt(2 ** 32),
    photoPicker: {pick: async () => null},
    // Host components, so that a test can find them and read their props.
    MapView: 'MapView',
    DateTimePicker: 'DateTimePicker',
    BarcodeCamera: 'BarcodeCamera',
    push: createRecordingPush(),
  };
}

/** Mounts the whole app against the real server, and returns its services. */
export async function renderApp({person, open, ...overrides} = {}) {
  const services = {...fakeServices(person), ...overrides};
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  // The stack starts afresh once the account has loaded.
  if (person && open && open.name !== 'LoadingAccount')
    await waitFor(() =>
      expect(navigationRef.getRootState().routeNames).not.toContain(
        'LoadingAccount',
      ),
    );
  if (open) await act(async () => openWhenReady(open));
  return services;
}

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, {name, disabled: false}));
