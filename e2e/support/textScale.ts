/** The system text size to approximate: `TEXT_SCALE=1.3` captures large text. */
export const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/**
 * A browser has no text size setting, so the captures zoom the page instead. This converts a length
 * on the phone to the zoomed page's points. Zoom also enlarges spacing, so it is the harder test.
 */
export function toPagePoints(phonePoints) {
  return Math.round(phonePoints / TEXT_SCALE);
}
