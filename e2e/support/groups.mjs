export async function openGroupsTab(openPhone, person) {
  const phone = await openPhone({person});
  await phone.tab('Groups').click();
  return phone;
}

/** A member's phone, showing one of their groups. */
export async function openGroup(openPhone, person, {name}) {
  const phone = await openGroupsTab(openPhone, person);
  await phone.text(name).click();
  await phone.button('Group options').waitFor();
  return phone;
}
