import {sampleEvent} from '../../../dev/samples.mjs';

export async function findCard(person, name) {
  const {items} = await person.get(`/api/cards?q=${encodeURIComponent(name)}`);
  return items[0];
}

/** `main` and `side` map card names to quantities. */
export async function buildDeck(
  person,
  {name = 'Kitchen table', format = 'Commander', ...boards} = {},
) {
  const cards = [];
  for (const [board, quantities] of Object.entries(boards))
    for (const [cardName, qty] of Object.entries(quantities))
      cards.push({cardId: (await findCard(person, cardName)).id, board, qty});
  return person.post('/api/decks', {name, format, cards});
}

/** A private Commander night that `players` have registered for. */
export async function hostMagicNight(host, players, fields) {
  const event = await host.post(
    '/api/events',
    sampleEvent({
      title: 'Commander night',
      gameSystem: 'mtg',
      format: 'Commander',
      visibility: 'private',
      ...fields,
    }),
  );
  for (const player of players)
    await player.put(`/api/events/${event.id}/registration`, {
      invite: event.inviteCode,
    });
  return event;
}
