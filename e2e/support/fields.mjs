/** The button of a date, time or place field, which is named "Label: value". */
export const pickerField = (phone, label) =>
  phone.getByRole('button', {name: new RegExp(`^${label}: `)});

/** Opens a field's sheet, and gives the sheet. */
export async function openPicker(phone, label) {
  await pickerField(phone, label).click();
  return phone.getByRole('dialog', {name: label, exact: true});
}

async function finish(sheet, name) {
  await sheet.getByRole('button', {name, exact: true}).click();
  await sheet.waitFor({state: 'detached'});
}

const pickWallClock = mode => async (phone, label, value) => {
  const sheet = await openPicker(phone, label);
  await sheet.getByLabel(`Choose a ${mode}`).fill(value);
  await finish(sheet, 'Done');
};

/** `pickDate(phone, 'Date', '2027-03-10')` */
export const pickDate = pickWallClock('date');

/** `pickTime(phone, 'Starts', '19:00')` */
export const pickTime = pickWallClock('time');

/** Types an address, takes the suggestion named `town` and confirms its pin. */
export async function pickPlace(
  phone,
  label,
  {
    address = '12 Oak St, Eugene',
    town = 'Eugene, Oregon',
    kind = 'home',
    name,
  } = {},
) {
  const sheet = await openPicker(phone, label);
  await sheet.getByLabel('Address').waitFor();
  const another = sheet.getByRole('button', {name: 'New search'});
  if (await another.isVisible()) await another.click();
  await sheet.getByLabel('Address').fill(address);
  await sheet.getByRole('button', {name: town, exact: true}).click();
  await sheet.getByRole('radio', {name: `A ${kind}`}).click();
  if (name) await sheet.getByLabel('Place name').fill(name);
  await finish(sheet, 'Confirm place');
}
