import {sql} from '../server/src/platform/database.js';
import {
  fillEssentials,
  openEditor,
  saveEvent,
  test,
} from './support/editor.mjs';
import {pickerField} from './support/fields.mjs';
import {signInThroughScreens} from './support/signIn.mjs';
import {expect} from './support/test.mjs';

test.beforeEach(({phone}) => fillEssentials(phone));

const hostedTitles = async host =>
  (await host.get('/api/me/events?role=hosting')).items.map(
    event => event.title,
  );

/** The next save reaches the server, and `lose` decides what becomes of the reply. */
async function saveUnanswered(phone, lose) {
  await phone.route(
    '**/api/events',
    route => route.fetch().then(() => lose(route)),
    {times: 1},
  );
  await phone.button('Save').click();
  await expect(phone.text('Your draft is safe.')).toBeVisible({
    timeout: 40_000,
  });
}

async function expireSession({server, host, phone}) {
  await server.db.run(sql`DELETE FROM sessions WHERE user_id = ${host.id}`);
  await phone.button('Save').click();
  await phone.button('Sign in').waitFor();
}

test('a draft survives a force-quit, until it is discarded', async ({
  phone,
}) => {
  await phone.relaunch();
  await openEditor(phone);
  await expect(phone.field('Title')).toHaveValue('Friday game night');
  await expect(pickerField(phone, 'Place')).toHaveText('12 Oak St, Eugene');
  await phone.review('editor-restored');

  await phone.button('Cancel').click();
  await phone.button('Keep editing').click();
  await phone.button('Start over').click();
  await phone.button('Discard').click();
  await expect(phone.field('Title')).toHaveValue('');
  await phone.relaunch();
  await openEditor(phone);
  await expect(phone.field('Title')).toHaveValue('');
});

test('a save that times out and is sent again after a force-quit makes one event', async ({
  host,
  phone,
}) => {
  await saveUnanswered(phone, () => {});
  await expect(phone.text('took too long')).toBeVisible();
  await phone.review('editor-timeout');

  await phone.relaunch();
  await openEditor(phone);
  await saveEvent(phone);
  expect(await hostedTitles(host)).toEqual(['Friday game night']);
});

for (const [choice, titles] of [
  ['Update it', ['Saturday instead']],
  ['Add another', ['Friday game night', 'Saturday instead']],
]) {
  test(`changes made after a lost reply: "${choice}"`, async ({
    host,
    phone,
  }) => {
    await saveUnanswered(phone, route => route.abort());
    await phone.field('Title').fill('Saturday instead');
    await phone.button('Retry').click();
    await expect(
      phone.text('Your earlier try did create this event'),
    ).toBeVisible();
    await phone.review('editor-already-saved');

    await saveEvent(phone, choice);
    expect((await hostedTitles(host)).sort()).toEqual(titles);
  });
}

test('a draft survives a 401', async ({server, host, phone}) => {
  await expireSession({server, host, phone});
  await signInThroughScreens(phone, {email: host.email});
  await openEditor(phone);
  expect(await saveEvent(phone)).toMatchObject({title: 'Friday game night'});
});

test("the next account on the phone gets neither the last one's draft nor its places", async ({
  server,
  host,
  phone,
}) => {
  await expireSession({server, host, phone});
  await signInThroughScreens(phone, {newName: 'Ben'});
  await openEditor(phone);
  await expect(phone.field('Title')).toHaveValue('');
  await pickerField(phone, 'Place').click();
  await phone.field('Address').waitFor();
  await expect(phone.text('12 Oak St')).toBeHidden();
});

test('acceptance check 11: offline, Save is disabled with a notice', async ({
  phone,
}) => {
  await phone.goOffline();
  await expect(phone.text("You're offline")).toBeVisible();
  await expect(phone.button('Save')).toBeDisabled();
  await phone.field('Title').fill('Typed on the train');
  await phone.review('editor-offline');

  await phone.goOnline();
  expect(await saveEvent(phone)).toMatchObject({title: 'Typed on the train'});
});
