/** Call before the page loads. Keeps the app's media queries where `setColourScheme` can reach them. */
export function recordMediaQueries(page) {
  return page.addInitScript(() => {
    const createQuery = window.matchMedia;
    window.mediaQueries = [];
    window.matchMedia = media => {
      const query = createQuery(media);
      window.mediaQueries.push(query);
      return query;
    };
  });
}

export async function setColourScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // Chromium skips the event if a render reads the query before the next frame.
  await page.evaluate(() => {
    for (const query of window.mediaQueries) {
      query.dispatchEvent(new window.MediaQueryListEvent('change', query));
    }
  });
}
