import {dayFromNow} from '../../dev/samples.mjs';
import {openHostTool} from './events.mjs';
import {pickDate, pickPlace} from './fields.mjs';
import {test as base} from './test.mjs';

export async function openEditor(phone) {
  await phone.button('Create event').first().click();
  await phone.heading('New event').waitFor();
}

/** Chooses "Edit event" or "Host again" on an event's screen. */
export async function openEditorFrom(phone, event, action) {
  await phone.openLink(`/e/${event.id}`);
  if (action === 'Host again') await openHostTool(phone, action);
  else await phone.button('Edit').click();
  await phone.heading(action).waitFor();
}

/** All that a host must give. */
export async function fillEssentials(
  phone,
  {title = 'Friday game night', date = dayFromNow(9), place} = {},
) {
  await phone.field('Title').fill(title);
  await pickPlace(phone, 'Place', place);
  await pickDate(phone, 'Date', date);
}

export const unfold = (phone, title) =>
  phone.getByRole('button', {name: title}).click();

/** Presses a button that saves, and gives the event as the server stored it. */
export async function saveEvent(phone, button = 'Save') {
  const [response] = await Promise.all([
    phone.waitForResponse(
      reply =>
        reply.request().method() !== 'GET' && /\/api\/events/.test(reply.url()),
    ),
    phone.button(button).click(),
  ]);
  if (!response.ok()) throw new Error(await response.text());
  await phone.field('Title').waitFor({state: 'detached'});
  return response.json();
}

/** Adds a `host`, and their `phone` with a new event's editor open. */
export const test = base.extend({
  host: async ({signUp}, provide) => provide(await signUp('Hana')),
  async phone({host, openPhone}, provide) {
    const phone = await openPhone({person: host});
    await openEditor(phone);
    await provide(phone);
  },
});
