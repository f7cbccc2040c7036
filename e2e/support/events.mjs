import {hostEvent} from '../../server/test/events/support.js';

const IN_SALEM = {
  address: '150 High St SE, Salem',
  lat: 44.9391,
  lon: -123.0372,
};

export const SALEM_HOME = {
  kind: 'home',
  label: "Ada's attic",
  address: '77 Hidden Lane, Salem',
};

/** An event away from the seeded towns. `link` opens it in the app. */
export async function hostInSalem(host, {location, ...fields} = {}, players) {
  const event = await hostEvent(
    host,
    {...fields, location: {...IN_SALEM, ...location}},
    players,
  );
  return {...event, link: `/e/${event.id}`};
}

/** Presses a button in a sheet or dialog, and waits for that to go away. */
export async function answer(phone, title, button) {
  const sheet = phone.getByRole('dialog', {name: title, exact: true});
  await sheet.getByRole('button', {name: button, exact: true}).click();
  await sheet.waitFor({state: 'detached'});
}

export async function closeSheet(phone) {
  await phone.button('Close').click();
  await phone.getByRole('dialog').waitFor({state: 'detached'});
}

export async function openHostTool(phone, name) {
  await phone.button('Host tools').click();
  await answer(phone, 'Host tools', name);
}

/** Reviews the screen with the card of that title in view. */
export async function reviewCard(phone, title, name) {
  await phone
    .heading(title)
    .evaluate(heading =>
      heading.parentNode.parentNode.scrollIntoView({block: 'center'}),
    );
  await phone.review(name);
}
