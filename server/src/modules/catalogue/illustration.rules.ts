import type { Silhouette } from '../../db/schema/catalogue.js';
import { findHexColour, LIGHT_GREY, WHITE } from './colours.rules.js';
import { splitWords } from './searchTerms.rules.js';

/** The CSS classes of a silhouette template, in the order that a palette lists their colours. */
export const PALETTE_ROLES = [
  'base',
  'overlay',
  'accent',
  'collar',
  'tongue',
  'lace',
  'lining',
  'midsole',
  'outsole',
] as const;

/** The first pattern that matches the words of a shoe's brand and name decides. */
const SILHOUETTE_PATTERNS: [RegExp, Silhouette][] = [
  [/\b(slides?|clog|mule|sandal|slipper|adilette|crocs|birkenstock|ys 01)\b/, 'slide'],
  [/\b(350|380|foam r\w+|flyknit|primeknit|ultra ?boost|nmd|presto|roshe)\b/, 'knit'],
  [/\b(chuck|converse)\b.*\b(ox|low)\b/, 'skate-low'],
  [/\b(chuck|converse|sk8)\b/, 'canvas-high'],
  [/\b(vans|janoski|blazer low)\b/, 'skate-low'],
  [/\b(samba|gazelle|spezial|campus|cortez|killshot|mexico 66|speedcat|palermo)\b/, 'terrace'],
  [/\b(jordan 1|dunk|force 1|forum)\b.*\b(high|hi|mid)\b|\b(blazer|boot)\b/, 'court-high'],
  [/\b(jordan 1|dunk|force 1|forum|superstar|stan smith|550|club c|court)\b/, 'court-low'],
  [/\b(jordan|lebron|kobe|kd|kyrie|ja|sabrina|foamposite|uptempo|curry)\b/, 'basketball-mid'],
  [/\b(air max|vapormax|shox)\b/, 'air-runner'],
];

export function deriveSilhouette(brand: string, name: string): Silhouette {
  const words = splitWords(`${brand} ${name}`).join(' ');
  return SILHOUETTE_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? 'runner';
}

/** One colour per part of "Sail/Dark Mocha/Black". A part's first colour word is its most specific. */
function listColours(colourway: string): string[] {
  return colourway
    .replace(/(university|legend|light) blue/gi, 'sky')
    .split(/[/,-]/)
    .flatMap(part => splitWords(part).map(findHexColour).find(Boolean) ?? []);
}

/** The only colour of a "Triple Black" name or a "White/White" colourway. */
function findMonochromeColour(name: string, colourwayColours: string[]): string | undefined {
  const isRepeatedColour = colourwayColours.length > 1 && new Set(colourwayColours).size === 1;
  return isRepeatedColour
    ? colourwayColours[0]
    : findHexColour(/triple (\w+)/i.exec(name)?.[1] ?? '');
}

export function derivePalette(name: string, colourway: string): string[] {
  const colourwayColours = listColours(colourway);
  const monochromeColour = findMonochromeColour(name, colourwayColours);
  if (monochromeColour) {
    return PALETTE_ROLES.map(() => monochromeColour);
  }
  const nameColours = splitWords(name).flatMap(word => findHexColour(word) ?? []);
  const [base = LIGHT_GREY, overlay = base, accent = overlay] = new Set([
    ...colourwayColours,
    ...nameColours,
  ]);
  const coloursByRole = {
    base,
    overlay,
    accent,
    collar: overlay,
    tongue: base,
    lace: base,
    lining: overlay,
    midsole: WHITE,
    outsole: overlay,
  };
  return PALETTE_ROLES.map(role => coloursByRole[role]);
}

/** Replaces the `<style>` block of a silhouette's SVG `template`. */
export function applyPalette(template: string, palette: string[]): string {
  const rules = PALETTE_ROLES.map((role, index) => `.${role}{color:${palette[index]}}`);
  return template.replace(/<style>.*?<\/style>/s, `<style>${rules.join('')}</style>`);
}
