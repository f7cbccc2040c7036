/** From a tab, opens the notice that holds these words. */
export async function openFromInbox(phone, words) {
  await phone.getByRole('button', {name: /^Inbox/}).click();
  await phone.getByRole('button', {name: words}).first().click();
}
