import {screen} from '@testing-library/react-native';
import {dayFromNow, sampleEvent} from '../dev/samples.mjs';
import {navigationRef} from '../src/navigation/openWhenReady';
import routes from '../src/navigation/routes';
import {press, renderApp, seededPro, signUp} from './support/renderApp';

const made = {};

beforeAll(async () => {
  const person = seededPro();
  const group = await person.post('/api/groups', {
    name: 'Every Screen',
    joinPolicy: 'invite',
  });
  Object.assign(made, {
    person,
    group,
    event: await person.post(
      '/api/events',
      sampleEvent({
        title: 'Open house',
        notes: 'Ring twice.',
        groupId: group.id,
        visibility: 'private',
      }),
    ),
    plan: await person.post(`/api/groups/${group.id}/plans`, {
      title: 'Autumn night',
      dates: [`${dayFromNow(9)}T19:00`],
    }),
    deck: await person.post('/api/decks', {name: 'Elves', format: 'Modern'}),
    game: (await person.get('/api/collection')).items[0],
    newcomer: await signUp('Noor'),
    unnamed: await signUp(),
  });
});

const about = name => () => ({params: {id: made[name].id}});
const inGroup = () => ({params: {groupId: made.group.id}});
const signedOut = params => () => ({person: undefined, params});

// Text that only a working screen shows, then how to get there if it takes anything.
const SCREENS = {
  Welcome: [/settle who goes first/, signedOut()],
  EnterEmail: ["What's your email?", signedOut()],
  EnterCode: [/ada@example.test/, signedOut({email: 'ada@example.test'})],
  LoadingAccount: [
    'Try again',
    () => ({serverUrl: `${process.env.TEST_SERVER_URL}/api/nowhere`}),
  ],
  ChooseName: ['Display name', () => ({person: made.unnamed})],
  Home: ['Nearby'],
  MyEvents: ['Past'],
  EventEditor: ['Player limit', about('event')],
  Event: ['Ring twice.', about('event')],
  Inbox: [/^(Today|Yesterday)$/],
  Group: ['Autumn night', about('group')],
  GroupEditor: ['Who can join'],
  GroupEvents: ['Open house', about('group')],
  GroupInvite: ["Couldn't join", () => ({params: {code: 'AAAAAAAAAA'}})],
  GroupMembers: ['Owner', about('group')],
  RecurrenceEditor: ['Weekday', inGroup],
  Plan: ['Autumn night', about('plan')],
  PlanEditor: ['Start voting', inGroup],
  FinalizePlan: ['Create the event', about('plan')],
  Chat: [
    'No messages yet',
    () => ({params: {kind: 'group', id: made.group.id}}),
  ],
  AddGame: ['Find any board game'],
  ScanGame: ['Barcode number'],
  ImportCollection: ['BoardGameGeek username'],
  Game: ['Play time', about('game')],
  PlayerCollection: [/^\d+ games$/, about('person')],
  RandomGame: ['Pick a game'],
  Decks: ['Elves'],
  DeckEditor: ['New deck'],
  Deck: ['No cards yet', about('deck')],
  AddCards: ['Search Scryfall', about('deck')],
  GuestToolbox: ['Finger chooser', signedOut()],
  FirstPlayer: ['2 of 2 playing', signedOut({players: ['Ada', 'Bo']})],
  FingerChooser: ['One finger each', signedOut()],
  SpinPicker: ['Spin the wheel', signedOut()],
  YoungestPicker: ['Find the youngest', signedOut()],
  OrderPicker: ['Shuffle and deal', signedOut()],
  ToolboxRoster: ['Add names', signedOut()],
  DrawHistory: ['No draws yet', signedOut()],
  RoundCounter: ['Next round', signedOut()],
  TurnTracker: ['to play · round 1', signedOut()],
  ScoreKeeper: ['Round 1 of 1', signedOut()],
  Badges: ['Tournaments'],
  Player: ['Noor', about('newcomer')],
  Upgrade: ["You're on Pro"],
  Settings: ['Public collection'],
  EditProfile: ['Display name'],
  NoticeSettings: ['In the app only'],
  BlockedPlayers: ['Nobody is blocked', () => ({person: made.newcomer})],
  DeleteAccount: ['Delete my account'],
  InfoPage: ['Contact us', signedOut({page: 'support'})],
};

const TABS = {
  Discover: 'Nearby',
  Groups: 'Every Screen',
  Collection: /^\d+ games$/,
  Toolbox: 'Finger chooser',
  Profile: 'Tournaments',
};

// A browser draws a stray string or 0 anywhere. A phone draws it only inside Text.
function strayText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayText);
}

async function expectToShow(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
}

beforeEach(() => void jest.spyOn(console, 'error').mockClear());

test('the table above lists every route', () => {
  expect(Object.keys(SCREENS).sort()).toEqual(
    routes.map(route => route.name).sort(),
  );
});

test.each(Object.entries(SCREENS))('%s renders', async (name, [text, way]) => {
  const {params, ...options} = way?.() ?? {};
  await renderApp({person: made.person, open: {name, params}, ...options});
  await expectToShow(text);
  expect(navigationRef.getRootState().routes.at(-1).name).toBe(name);
});

test.each(Object.entries(TABS))('the %s tab renders', async (name, text) => {
  await renderApp({person: made.person});
  await press(name, 'tab');
  await expectToShow(text);
  expect(navigationRef.getRootState().routes[0].state.routeNames).toEqual(
    Object.keys(TABS),
  );
});
