import {hostInSalem} from '../support/events.mjs';
import {expect, test} from '../support/test.mjs';
import {
  centreOf,
  CROWD,
  handsOn,
  NAMES,
  openToolbox,
  relaunchInto,
  saved,
} from './support.mjs';

const namesIn = async (phone, record) =>
  (await saved(phone, record))?.players.map(({name}) => name);

test('acceptance check 7: the round counter shows 7 after a force-quit, offline and signed out', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone);
  const round = phone.getByTestId('round');
  await phone.review('toolbox');
  await phone.button('Round counter').click();
  for (let count = 1; count < 7; count++)
    await phone.button('Next round').click();
  await expect(round).toHaveText('7');

  await relaunchInto(phone, 'Round counter');
  await expect(round).toHaveText('7');
  expect(await saved(phone, 'toolUse')).toHaveLength(1);
  await phone.review('round-counter');
  await phone.button('Reset').click();
  await expect(round).toHaveText('1');
  await phone.button('Undo').click();
  await expect(round).toHaveText('7');
});

test('the roster takes names quickly, up to 20, with colours and sitting out', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone);
  const sitOut = name =>
    phone.getByRole('checkbox', {name: `Sit out ${name}`, exact: true});
  await phone.button('Players').click();
  await phone.field('Add names').pressSequentially('Kit\nkit\nLou\n');
  await expect
    .poll(() => namesIn(phone, 'roster'))
    .toEqual(['Kit', 'kit 2', 'Lou']);
  await sitOut('Lou').click();
  await expect(sitOut('Kit')).toBeDisabled();

  await phone.button('Edit kit 2').click();
  await phone.field('Name').fill('Kat');
  await phone.radio('Red 1').click();
  await phone.review('roster-player');
  await phone.button('Done').click();
  await expect(phone.getByTestId('player-row')).toContainText([
    '2Kit',
    '1Kat',
    '3Lou',
  ]);
  await expect(phone.heading('Edit player')).toBeHidden();

  await phone.field('Add names').fill(CROWD.join(','));
  await phone.button('Add').click();
  await expect(phone.text('The roster holds 20 players')).toBeVisible();
  await expect(phone.field('Add names')).toHaveValue('Rosalind, Sam, Tariq');
  await phone.review('roster-full');
  await relaunchInto(phone, 'Spin');
  await expect(phone.button('Edit 19 players')).toBeVisible();
  await expect(phone.getByTestId('wheel')).not.toContainText('Lou');
});

test('the turn tracker reorders by drag and by button, and keeps its place', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: NAMES});
  const current = phone.getByTestId('current-turn');
  await phone.button('Turn tracker').click();
  await phone.button('Next').click();
  await phone.button('Move Bo down').click();
  await expect
    .poll(() => namesIn(phone, 'turnTracker'))
    .toEqual(['Ada', 'Cleo', 'Bo', 'Dev']);
  await expect(current).toContainText('Bo');
  await phone.review('turn-tracker');

  const levelOf = async name =>
    (await centreOf(phone.getByTestId('player-row').filter({hasText: name}))).y;
  const hands = handsOn(phone);
  const handle = {x: 40, y: await levelOf('Ada')};
  const top = handle.y;
  await hands.press(0, handle);
  await expect
    .poll(
      async () => {
        handle.y = Math.min(top + 64, handle.y + 4);
        await hands.move(0, handle);
        return levelOf('Cleo');
      },
      {intervals: [20]},
    )
    .toBe(top);
  await hands.liftAll();
  await expect
    .poll(() => namesIn(phone, 'turnTracker'))
    .toEqual(['Cleo', 'Ada', 'Bo', 'Dev']);

  await relaunchInto(phone, 'Turn tracker');
  await expect(current).toContainText('Bo');
  await phone.button('Next').click();
  await phone.button('Next').click();
  await expect(current).toContainText(/Cleo.*round 2/);
});

test('scores can be negative, are editable by round, and outlast a roster change', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: ['Ada', 'Bo']});
  const totals = phone.getByTestId('score-total');
  await phone.button('Score keeper').click();
  await phone.field('Score for Ada').fill('12');
  await phone.button('Switch the sign for Bo').click();
  await phone.field('Score for Bo').press('End');
  await phone.keyboard.type('3x');
  await phone.button('Next round').click();
  await phone.field('Score for Ada').fill('-2');
  await expect(totals).toHaveText(['Ada10 highest', 'Bo-3']);
  await phone.button('Previous').click();
  await phone.field('Score for Ada').fill('20');

  await phone.button('Edit players').click();
  await phone.field('Add names').fill('Cleo');
  await phone.button('Back').click();
  await phone.review('score-keeper');
  await phone.button('Use it').click();
  await relaunchInto(phone, 'Score keeper');
  await expect(totals).toHaveText(['Ada18 highest', 'Bo-3', 'Cleo0']);
  await phone.button('Reset').click();
  await phone.button('Clear scores').click();
  await expect(totals).toHaveText(['Ada0', 'Bo0', 'Cleo0']);
});

test('a damaged record resets that tool alone', async ({openPhone}) => {
  const phone = await openToolbox(openPhone, {names: NAMES});
  await phone.button('Round counter').click();
  await phone.button('Next round').click();
  await phone.evaluate(() => {
    const state = {players: null, seat: 9, round: 1};
    localStorage['local:turnTracker'] = JSON.stringify({version: 1, state});
    localStorage['local:scoreKeeper'] = '{"version":1,"sta';
    localStorage['local:drawHistory'] = '{"version":1,"state":[null]}';
  });

  await relaunchInto(phone, 'Turn tracker');
  await expect(phone.getByTestId('current-turn')).toContainText('Ada');
  await phone.button('Back').click();
  await expect(phone.button('Round counter')).toContainText('Round 2');
  await phone.button("Tonight's draws").click();
  await expect(phone.heading('No draws yet')).toBeVisible();
  await phone.review('draw-history-empty');

  await relaunchInto(phone, 'Score keeper');
  await phone.field('Score for Bo').fill('8');
  await phone.evaluate(() => localStorage.setItem('local:roster', '[]'));
  await relaunchInto(phone, 'Score keeper');
  await expect(phone.field('Score for Bo')).toHaveValue('8');
});

test("an event's players reach the wheel offline, and a score sheet in use survives them", async ({
  openPhone,
  signUp,
}) => {
  const [host, ...guests] = await Promise.all(
    ['Sam', 'Sam', CROWD[4]].map(name => signUp(name)),
  );
  const event = await hostInSalem(host, {playerLimit: 6}, guests);
  const phone = await openPhone({person: host});
  await phone.tab('Toolbox').click();
  await phone.review('toolbox-tab');
  await phone.button('Random game').click();
  await phone.button('Back').click();
  await phone.button('Score keeper').click();
  await phone.field('Score for Player 2').fill('8');

  await phone.openLink(event.link);
  await phone.button('Who goes first?').click();
  await phone.goOffline();
  await phone.review('first-player');
  await phone.button('Spin').click();
  await expect(phone.getByTestId('wheel')).toContainText('Sam 2');

  await phone.relaunch();
  await phone.tab('Toolbox').click();
  await phone.button('Score keeper').click();
  await phone.button('Use it').click();
  await expect(
    phone.text('The scores of Player 2 will be cleared.'),
  ).toBeVisible();
  await phone.button('Not now').click();
  await expect(phone.field('Score for Player 2')).toHaveValue('8');
});
