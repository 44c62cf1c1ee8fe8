import { auditScreen } from './auditScreen';
import { setColourScheme } from './colourScheme';
import { TEXT_SCALE } from './textScale';

const ANIMATION_DELAY_MS = 400;
const SCALE_SUFFIX = TEXT_SCALE === 1 ? '' : `-text${TEXT_SCALE}`;

/** Saves `screenshots/<name>.<width>[-text<scale>].<theme>.png` in both themes, and audits it. */
export async function captureScreen(page, name) {
  const phoneWidth = Math.round(page.viewportSize().width * TEXT_SCALE);
  for (const colorScheme of ['dark', 'light']) {
    await setColourScheme(page, colorScheme);
    await page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
    );
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${name}.${phoneWidth}${SCALE_SUFFIX}.${colorScheme}.png`,
    });
  }
  await auditScreen(page, name);
}
