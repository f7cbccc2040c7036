import {randomUUID} from 'node:crypto';
import {latestCode} from '../../dev/apiClient.mjs';

/** From the welcome screen to the code screen. Returns the mailed code. */
export async function askForCode(
  phone,
  email = `${randomUUID().slice(0, 8)}@example.test`,
) {
  await phone.button('Sign in').click();
  await phone.field('Email').fill(email);
  await phone.button('Send code').click();
  await phone.field('Sign-in code').waitFor();
  return latestCode(process.env.E2E_SERVER_URL, email);
}

/** From the Profile tab. */
export async function signOut(phone) {
  await phone.button('Sign out').click();
  await phone
    .getByRole('dialog', {name: 'Sign out?'})
    .getByRole('button', {name: 'Sign out'})
    .click();
}

/** Signs in through the screens, and names the account when it is new. */
export async function signInThroughScreens(phone, {email, newName}) {
  await phone.field('Sign-in code').fill(await askForCode(phone, email));
  if (!newName) return;
  await phone.field('Display name').fill(newName);
  await phone.button('Continue').click();
}
