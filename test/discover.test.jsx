import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {PORTLAND, sampleEvent} from '../dev/samples.mjs';
import {createLocation} from '../src/services/location';
import {press, renderApp, signUp} from './support/renderApp';

const SEEDED = 'Gateway games for newcomers';

const locationThat = getCurrentPosition =>
  createLocation({getCurrentPosition}, {wouldPrompt: async () => false});
const inPortland = {coords: {latitude: PORTLAND.lat, longitude: PORTLAND.lon}};

test('Discover lists and maps the home city, and asks for no location', async () => {
  const locate = jest.fn();
  await renderApp({
    person: await signUp('Ada', {homeCity: 'Portland, OR'}),
    location: {locate},
  });
  expect(await screen.findByText(SEEDED)).toBeOnTheScreen();

  await press('Map');
  const map = screen.UNSAFE_getByType('MapView');
  const shared = map.props.markers.find(
    ({label}) => label === '2 events: Lantern Card House',
  );
  fireEvent(map, 'markerPress', shared.id);
  await press('Next event here');
  expect(screen.getByText('Duel night')).toBeOnTheScreen();

  await press('Distance: 25 km');
  await press('10 km', 'radio');
  await press('Done');
  expect(
    await screen.findByRole('button', {name: 'Distance: 10 km'}),
  ).toBeOnTheScreen();
  expect(locate).not.toHaveBeenCalled();
});

test('a position that cannot be found can be tried again', async () => {
  const getPosition = jest
    .fn(onFound => onFound(inPortland))
    .mockImplementationOnce((_onFound, onFailed) => onFailed({code: 2}));
  await renderApp({
    person: await signUp('Ada'),
    location: locationThat(getPosition),
  });

  await screen.findByText(/Your location could not be found/);
  await press('Use my location');
  expect(await screen.findByText(SEEDED)).toBeOnTheScreen();
});

test('a slow position does not replace a city that was chosen meanwhile', async () => {
  const getPosition = jest.fn();
  await renderApp({
    person: await signUp('Ada'),
    location: locationThat(getPosition),
  });
  await screen.findByRole('button', {name: 'Use my location', busy: true});

  await userEvent.paste(screen.getByLabelText('Search for a city'), 'london');
  await press('London, England');
  const [onFound] = getPosition.mock.calls[0];
  await act(async () => onFound(inPortland));

  await screen.findByText('Pub night: social deduction');
  expect(
    screen.getByLabelText('Change place: London, England'),
  ).toBeOnTheScreen();
});

test('My events opens on the role of the next event', async () => {
  const person = await signUp('Ada', {homeCity: 'Portland, OR'});
  await person.post(
    '/api/events',
    sampleEvent({title: 'At my place', visibility: 'private'}),
  );
  await renderApp({person});
  await screen.findByText('Next up');

  await press('My events');
  expect(await screen.findByRole('tab', {name: 'Hosting'})).toBeSelected();
  expect(await screen.findByText('At my place')).toBeOnTheScreen();
  await press('Waiting', 'tab');
  expect(await screen.findByText("You're on no waitlist")).toBeOnTheScreen();
});
