import { PHOTO_PATH } from '../../test/pairFixtures';
import { FAIL_NOTE } from '../../test/tradeFixtures';
import { choosePhotos } from './closet';
import { expect, getVisibleText, pressControl } from './fixtures';
import { expectHeading } from './trades';

// `page` is an authenticator's, and `trader` is the member whose pairs are in the parcel.

function getSideTab(page, trader) {
  return page.getByRole('tab', { name: `@${trader.username}` });
}

export function selectSide(page, trader) {
  return getSideTab(page, trader).click();
}

/** Scans `code` from the console or from another inspection. */
export async function openInspection(page, code) {
  await pressControl(page, /^(Scan a parcel|Open scanner)$/);
  await page.getByLabel('Simulated scan').fill(code);
  await page.getByLabel('Simulated scan').press('Enter');
  await expect(page.getByRole('tablist', { name: 'Sender' })).toBeVisible();
}

export async function receiveParcel(page, trader) {
  await selectSide(page, trader);
  await pressControl(page, 'Mark received');
  await expect(getSideTab(page, trader)).toContainText('Received');
}

export async function passSide(page, trader) {
  await selectSide(page, trader);
  const passButtons = page.getByRole('button', { name: /^Pass / });
  await passButtons.first().waitFor();
  for (let pendingCount = await passButtons.count(); pendingCount > 0; pendingCount -= 1) {
    await passButtons.first().click();
    await expect(passButtons).toHaveCount(pendingCount - 1);
  }
  await expect(getSideTab(page, trader)).toContainText('Passed');
}

/** Opens and fills the fail form of the selected side's first pair that can fail. */
export async function fillFailForm(page, photos = PHOTO_PATH) {
  await page
    .getByRole('button', { name: /^(Fail |Change to fail)/ })
    .first()
    .click();
  await pressControl(page, 'Condition differs', 'radio');
  await page.getByLabel('Note for the sender').fill(FAIL_NOTE);
  await choosePhotos(page, photos);
  await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
}

export async function confirmFail(page) {
  await pressControl(page, 'Confirm fail');
  await expect(page.getByRole('heading', { name: 'Fail this pair?' })).toBeHidden();
}

export async function failSide(page, trader) {
  await selectSide(page, trader);
  await fillFailForm(page);
  await pressControl(page, 'Review and confirm');
  await confirmFail(page);
  await expect(getSideTab(page, trader)).toContainText('Did not pass');
}

/** Dispatches the parcel with its purchased label, and resolves to its tracking number. */
export async function dispatchParcel(page, trader) {
  await selectSide(page, trader);
  await pressControl(page, /^Prepare (return|shipment)$/);
  await expectHeading(page, 'Dispatch');
  const trackingNumber = await page.getByLabel('Tracking number', { exact: true }).inputValue();
  await pressControl(page, 'Mark dispatched');
  await expect(page.getByRole('tablist', { name: 'Sender' })).toBeVisible();
  await expect(getVisibleText(page, /^On its way to @/)).toBeVisible();
  return trackingNumber;
}
