import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {instantBilling} from '../dev/instantBilling';
import {press, renderApp, signUp} from './support/renderApp';

const LIMIT = {
  reason: 'A bring list needs the Pro plan.',
  perk: 'bringList',
  requiredTier: 'pro',
};

let ada;
beforeEach(async () => {
  ada = await signUp('Ada Quill');
});

const open = (name, params, services) =>
  renderApp({person: ada, open: {name, params}, ...services});
const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const expectAccount = fields =>
  waitFor(async () => expect(await ada.get('/api/me')).toMatchObject(fields));

test('tool uses saved on the phone reach the profile as a badge', async () => {
  await AsyncStorage.setItem(
    'local:toolUse',
    JSON.stringify({version: 1, state: ['spin', 'score']}),
  );
  await renderApp({person: ada});
  await press('Profile', 'tab');
  await screen.findByLabelText(/^Toolbox badge: Bronze. 2 of 5/);
  expect(await AsyncStorage.getItem('local:toolUse')).not.toContain('spin');

  await press('All badges');
  await expectText('Host events. Each counts when it ends.');
});

test('with no billing service, Plans compares the tiers and sells nothing', async () => {
  await open('Upgrade', LIMIT);
  await expectText(LIMIT.reason);
  await expectText(/^Purchases are not available/);
  expect(
    screen.getByLabelText('Groups you own: Free 1, Basic 5, Pro 20'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Get |Restore/)).toBeNull();

  await press('Ask support about a plan');
  await expectText('Contact us');
});

test('a tier too low for the limit leaves the reason standing', async () => {
  await open('Upgrade', LIMIT, {billing: instantBilling});
  await press('Get Basic');
  await expectText("You're on Basic");
  await expectText(LIMIT.reason);

  await press('Get Pro');
  await expectText(/^Pro covers that/);
  await expectAccount({tier: 'pro'});
});

test('backing out of a purchase changes nothing, and restoring finds an earlier one', async () => {
  await open('Upgrade', undefined, {
    billing: {...instantBilling, purchase: async () => null},
  });
  await press('Get Pro');
  await press('Restore purchases');
  await expectText('There are no purchases to restore.');
  await expectAccount({tier: 'free'});

  await instantBilling.purchase('basic', {accountId: ada.id});
  await press('Restore purchases');
  await expectText("You're on Basic");
});

test('settings save the collection toggle and the notification switches', async () => {
  await open('Settings');
  await press('Public collection', 'switch');
  await press('Notifications');
  await press('New messages', 'switch');
  await expectAccount({collectionPublic: true, mutedNotices: ['message']});
});

test('the profile saves a name, and a cancelled photo changes nothing', async () => {
  await open('EditProfile');
  await press('Add a photo');
  await userEvent.paste(screen.getByLabelText('Display name'), ' Ada  L ');
  await press('Save');
  await expectAccount({displayName: 'Ada L', photoId: null});
  await screen.findByRole('tab', {name: 'Profile'});
});

test('a player can be blocked and reported', async () => {
  const ben = await signUp('Ben Stone');
  await open('Player', {id: ben.id});
  await expectText('Collection is private');
  await press('Block player');
  await press('Block');
  await expectText('You have blocked this player.');

  await press('Report player');
  await press('Harassment', 'radio');
  await press('Send report');
  await expectText('Report sent. Thank you.');
});

test('the blocked list unblocks', async () => {
  await ada.put(`/api/blocks/${(await signUp('Ben Stone')).id}`);
  await open('BlockedPlayers');
  await press('Unblock Ben Stone');
  await expectText('Nobody is blocked');
});

test('credits open without an account and link to their sources', async () => {
  const {links} = await renderApp({
    open: {name: 'InfoPage', params: {page: 'credits'}},
  });
  await press('geonames.org', 'link');
  expect(links.open).toHaveBeenCalledWith('https://www.geonames.org');
});

test('deleting the account discards its token', async () => {
  const {tokenStore} = await open('DeleteAccount');
  await press('Delete my account');
  await press('Delete');
  await expectText('Sign in');
  expect(tokenStore.clear).toHaveBeenCalled();
  expect((await ada.send('GET', '/api/me')).status).toBe(401);
});
