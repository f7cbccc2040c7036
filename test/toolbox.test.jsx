import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {press, renderApp, signUp} from './support/renderApp';

const open = (name, params) =>
  renderApp({open: {name, params}, randomUint32: () => 0});
const findResult = () => screen.findByTestId('picker-result');
const measure = async testID =>
  fireEvent(await screen.findByTestId(testID), 'layout', {
    nativeEvent: {layout: {width: 360, height: 480}},
  });

test('the Toolbox tab opens the finger chooser, where tap-in draws, buzzes and speaks', async () => {
  const {haptics, keepAwake} = await renderApp({
    person: await signUp('Ada'),
    randomUint32: () => 1,
  });
  await press('Toolbox', 'tab');
  await press('Finger chooser');
  await press('Tap in', 'tab');
  await press('Add token 1');
  await press('Add token 2');
  await press('Draw from 2');

  expect(await findResult()).toHaveAccessibleName('Blue 2 goes first');
  expect(haptics.success).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Blue 2 goes first',
  );

  await press('Track turns');
  await press('Next');
  expect(screen.getByTestId('current-turn')).toHaveTextContent(/Red 1/);
  expect(keepAwake.start.mock.calls.length).toBe(
    keepAwake.stop.mock.calls.length + 1,
  );
  await press('Back');
  await press('Back');
  expect(keepAwake.stop).toHaveBeenCalledTimes(
    keepAwake.start.mock.calls.length,
  );
});

test('the wheel does not turn until its draw is written, and ticks as it goes', async () => {
  const {haptics} = await open('SpinPicker');
  await measure('wheel-room');
  let finishWriting;
  // Only the draw is held: the last test's cache may still be saving.
  const writes = jest
    .spyOn(AsyncStorage, 'setMany')
    .mockImplementation(async entries => {
      if (!('local:drawHistory' in entries)) return;
      writes.mockRestore();
      await new Promise(resolve => (finishWriting = resolve));
    });

  await press('Spin the wheel');
  await press('Spin the wheel');
  expect(screen.getByText('Tap the wheel, or give it a flick.')).toBeVisible();
  expect(haptics.tick).not.toHaveBeenCalled();
  await act(async () => finishWriting());

  expect(await findResult()).toHaveTextContent(/Player 1goes first/);
  expect(haptics.tick).toHaveBeenCalled();
  await press("Tonight's draws");
  expect(await screen.findByTestId('past-draw')).toHaveTextContent(
    /Spin · 4 players/,
  );
});

test('youngest names the lowest age', async () => {
  await open('YoungestPicker');
  await userEvent.paste(
    await screen.findByLabelText('Age or birthday of Player 1'),
    '30',
  );
  await userEvent.paste(
    screen.getByLabelText('Age or birthday of Player 3'),
    '8',
  );
  await press('Find the youngest');
  expect(await findResult()).toHaveTextContent(/Player 3goes first/);
});

test('a dealt order goes to the score keeper', async () => {
  await open('OrderPicker');
  await measure('card-table');
  await press('Shuffle and deal');
  expect(await findResult()).toHaveAccessibleName(/^Player 1 goes first, then/);
  await press('Keep score');
  await userEvent.paste(
    await screen.findByLabelText('Score for Player 2'),
    '-4',
  );
  expect(screen.getAllByTestId('score-total')[1]).toHaveTextContent(
    'Player 2-4',
  );
});

test('a guest can count rounds', async () => {
  await open('GuestToolbox');
  await press('Round counter');
  await press('Next round');
  expect(screen.getByTestId('round')).toHaveTextContent('2');
});

describe("an event's players", () => {
  test('are loaded with namesakes told apart, and the saved roster can be brought back', async () => {
    await open('ToolboxRoster');
    await userEvent.paste(
      await screen.findByLabelText('Add names'),
      'Mum, Dad',
    );
    await press('Add');
    screen.unmount();

    await open('FirstPlayer', {players: ['Sam', 'Sam', 'Ines']});
    expect(await screen.findByText(/will be set aside/)).toBeVisible();
    await press('Random order');
    await press('Edit 3 players');
    expect(await screen.findByText('Sam 2')).toBeOnTheScreen();
    await press(/Bring back an earlier roster/);
    expect(await screen.findByText('Mum')).toBeOnTheScreen();
  });

  test('must be chosen from when there are more than 20', async () => {
    const players = Array.from({length: 25}, (_, index) => `Guest ${index}`);
    await open('FirstPlayer', {players});
    expect(await screen.findByRole('button', {name: 'Spin'})).toBeDisabled();
    await press('Guest 3', 'checkbox');
    await press('Guest 24', 'checkbox');
    await press('Youngest');
    expect(
      await screen.findAllByLabelText(/^Age or birthday of Guest (3|24)$/),
    ).toHaveLength(2);
  });

  test('leave only the finger chooser when there are fewer than two', async () => {
    await open('FirstPlayer', {players: ['Ada']});
    expect(await screen.findByText(/needs two players/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Spin'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Finger chooser'})).toBeEnabled();
  });
});
