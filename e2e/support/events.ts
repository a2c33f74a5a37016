import type { AppPage } from './appPage';

/** Sets a DateTimeField, whose label is 'Date', 'Meet at' or 'Leave at', and closes its picker. */
export async function pickDateTime(app: AppPage, label: string, value: string) {
  const fieldName = new RegExp(`^${label}:`);
  await app.pressButton(fieldName);
  await app.fillField(`${label} picker`, value);
  await app.pressButton(fieldName);
}

export async function chooseFromEventMenu(app: AppPage, optionTitle: string) {
  await app.pressButton('More');
  await app.pressButton(optionTitle);
}
