import { openTab, pressControl } from './fixtures';

/** Opens the import screen from an empty Closet. */
export async function openImportScreen(page) {
  await openTab(page, 'Closet');
  await pressControl(page, 'Import a spreadsheet');
}

export async function chooseSpreadsheet(page, name, lines, buttonName = 'Choose a CSV file') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
