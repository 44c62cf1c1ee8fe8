/** The system text size that the preview simulates: `TEXT_SCALE=1.3` captures large text. */
export const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
