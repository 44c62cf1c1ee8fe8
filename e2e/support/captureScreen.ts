const ANIMATION_DELAY_MS = 400;

/** Saves `screenshots/<name>.<width>.<theme>.png` in both themes. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
    );
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${name}.${page.viewportSize().width}.${colorScheme}.png`,
    });
  }
}
