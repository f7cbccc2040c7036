import {screen, userEvent} from '@testing-library/react-native';
import {buildDeck} from '../server/test/decks/support';
import {press, renderApp, signUp} from './support/renderApp';

test('the deck list leads to a flagged deck and on to the card search', async () => {
  const person = await signUp('Ada');
  await buildDeck(person, {name: 'Power', main: {'Black Lotus': 1}});
  await renderApp({person, open: {name: 'Decks'}});

  await userEvent.press(
    await screen.findByText('Commander · 1 card · 2 problems'),
  );
  expect(
    await screen.findByText('Not legal: banned in Commander'),
  ).toBeOnTheScreen();

  await press('Add cards');
  await userEvent.paste(
    await screen.findByLabelText('Search for a card'),
    'nazgul',
  );
  expect(
    await screen.findByText('Creature — Wraith Knight · Cost 2B'),
  ).toBeOnTheScreen();
});
