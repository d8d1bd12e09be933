import {SERVER_URL, STREAM_KEY} from './sampleRecords';

/** A string must be the whole name. */
export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** Excludes the screens beneath the current one, which stay in the document. */
export function getShownText(page, text) {
  return page.getByText(text, {exact: true}).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function fillDestinationForm(
  page,
  {serverUrl = SERVER_URL, streamKey = STREAM_KEY} = {},
) {
  await page.getByLabel('Label').fill('Own server');
  await page.getByRole('textbox', {name: 'Server URL'}).fill(serverUrl);
  await page.getByLabel('Stream key', {exact: true}).fill(streamKey);
}

export function readFileText(files, fileName) {
  return Buffer.from(files.get(fileName) ?? []).toString('latin1');
}
