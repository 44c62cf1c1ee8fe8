import { auditScreen } from './auditScreen';
import { TEXT_SCALE } from './textScale';

const ANIMATION_DELAY_MS = 400;
const SCALE_SUFFIX = TEXT_SCALE === 1 ? '' : `-text${TEXT_SCALE}`;

/** Saves `screenshots/<name>.<width>[-text<scale>].<theme>.png` in both themes, and audits it. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // The page receives the change with its next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
    );
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${name}.${page.viewportSize().width}${SCALE_SUFFIX}.${colorScheme}.png`,
    });
  }
  await auditScreen(page, name);
}
