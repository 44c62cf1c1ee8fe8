import { listScreenFaults } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const MARKUP_BY_RULE = {
  'control without a role': '<div tabindex="0">Save</div>',
  'control without a name': '<button><span aria-hidden="true">x</span></button>',
  'field without a label': '<input placeholder="City" />',
  'horizontal overflow': '<div dir="auto" style="width: 900px">Too wide</div>',
};

for (const [rule, markup] of Object.entries(MARKUP_BY_RULE)) {
  test(`the capture audit reports: ${rule}`, async ({ page }) => {
    await page.setContent(markup);
    expect(await listScreenFaults(page)).toEqual([expect.stringContaining(rule)]);
  });
}
