import { expect, openTab, pressControl } from './fixtures';

/** Opens an empty builder from the recipient's profile. */
export async function openOfferBuilder(openApp, sender, recipient) {
  const page = await openApp(sender, `/app/members/${recipient.id}`);
  await pressControl(page, 'Make offer');
  await expect(
    page.getByRole('heading', { name: `Offer to @${recipient.username}` }),
  ).toBeVisible();
  return page;
}

export async function openTradesSegment(page, name) {
  await openTab(page, 'Trades');
  await page.getByRole('tablist', { name: 'Offers and trades' }).getByRole('tab', { name }).click();
}

/** The card of an offer or trade with `member`. */
export function getMemberCard(page, member) {
  return page.getByRole('button', { name: new RegExp(`^@${member.username} .*You give`) });
}
