import { openTab, pressControl } from './fixtures';

export async function openUsedPairForm(page) {
  await openTab(page, 'Closet');
  await pressControl(page, 'Add to your Closet');
  await page.getByLabel('Search shoes').fill('DZ5485-612');
  await pressControl(page, /DZ5485-612/);
  await pressControl(page, /^Condition/);
  await pressControl(page, /^Lightly used/, 'radio');
}

export async function choosePhotos(page, files, buttonName = 'Choose photos') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (await fileChooser).setFiles(files);
}
