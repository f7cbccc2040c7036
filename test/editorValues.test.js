import {sampleEvent} from '../dev/samples.mjs';
import {
  changesToSend,
  nextWeeksValues,
  startingAt,
  toRequest,
  valuesOf,
} from '../src/screens/editor/eventValues';
import {openStore} from '../src/store';
import {accountForgotten} from '../src/store/account';
import {draftKept, placeUsed} from '../src/store/editor';

const eventAt = (localStart, localEnd) =>
  sampleEvent({
    localStart,
    localEnd,
    timezone: 'America/Boise',
    structure: 'casual',
    rounds: null,
    tables: [],
  });
const evening = eventAt('2027-03-10T19:00', '2027-03-10T22:00');

test.each([
  ['2027-03-14T02:30', '2027-03-14T04:00'],
  ['2027-12-31T19:00', '2028-01-01T00:00'],
  ['2027-11-06T10:00', '2027-11-07T10:00'],
  ['2028-02-27T19:00', '2028-03-01T17:00'],
])('%s to %s passes through the form unmoved', (localStart, localEnd) => {
  expect(toRequest(valuesOf(eventAt(localStart, localEnd)))).toMatchObject({
    localStart,
    localEnd,
  });
});

test.each([
  ['2027-03-01', '2027-03-17'],
  ['2027-03-10', '2027-03-17'],
  ['2027-03-16', '2027-03-17'],
  ['2027-03-17', '2027-03-24'],
  ['2027-11-08', '2027-11-10'],
])('on %s, hosting Wednesday 10 March again means %s', (today, date) => {
  expect(nextWeeksValues(evening, today)).toMatchObject({
    date,
    startTime: '19:00',
  });
});

test.each([
  ['22:30', '2027-03-11T01:30'],
  ['09:15', '2027-03-10T12:15'],
])('an evening moved to %s keeps its length', (startTime, localEnd) => {
  const values = valuesOf(evening);
  expect(
    toRequest({...values, ...startingAt(values, startTime)}),
  ).toMatchObject({localEnd});
});

test('a weekend keeps its end when its start moves', () => {
  const weekend = valuesOf(eventAt('2027-03-12T19:00', '2027-03-14T17:00'));
  expect(startingAt(weekend, '18:00')).toEqual({startTime: '18:00'});
});

test('an edit sends what changed, and a nudged pin keeps the corrected zone', () => {
  const base = valuesOf(evening);
  const location = {...base.location, lat: 45.524};
  expect(changesToSend(base, valuesOf(evening))).toEqual({});
  expect(changesToSend(base, {...base, location})).toEqual({
    location,
    timezone: 'America/Boise',
  });
});

test('signing out erases drafts and recent places from the phone', async () => {
  const open = () => openStore({onSaveFailed: jest.fn()});
  const store = await open();
  const stored = () =>
    store
      .saved()
      .then(open)
      .then(reopened => reopened.getState().editor);
  const values = valuesOf(evening);
  store.dispatch(
    draftKept({
      userId: 'ada',
      slot: 'new:',
      idempotencyKey: 'key',
      base: values,
      values,
    }),
  );
  store.dispatch(placeUsed({userId: 'ada', place: values.location}));
  expect(await stored()).toMatchObject({
    drafts: [{values}],
    places: [{place: values.location}],
  });

  store.dispatch(accountForgotten());
  expect(await stored()).toEqual({drafts: [], places: []});
});
