export const WHITE = '#FAF9F5';
export const LIGHT_GREY = '#D5D7D8';

/** Each hex colour, with the words that palettes and manufacturers' colourways use for it. */
const COLOUR_WORDS = {
  [WHITE]: 'white',
  '#F1E9D4': 'sail ivory coconut chalk phantom egret salt pearl',
  '#E6D9BA': 'cream muslin natural vanilla birch cashmere',
  '#D8D2C4': 'bone orewood oatmeal',
  [LIGHT_GREY]: 'platinum photon neutral vast',
  '#B9BDC2': 'silver chrome aluminum reflective',
  '#A4A6A8': 'grey cement wolf smoke steel',
  '#74777C': 'slate pewter castlerock flint granite',
  '#45464A': 'charcoal anthracite graphite carbon onyx iron',
  '#1E1E20': 'black noir',
  '#C0202E': 'red chile carmine cinnabar cherry scarlet',
  '#F2483C': 'infrared crimson solar',
  '#6E1F2E': 'burgundy maroon bordeaux',
  '#F2B8C6': 'pink rose blush',
  '#E0428C': 'fuchsia magenta berry',
  '#F09A84': 'coral salmon peach',
  '#EE7623': 'orange starfish mango',
  '#B4572E': 'rust copper clay',
  '#F4C623': 'yellow maize taxi lemon canary sulfur',
  '#C9A144': 'gold ochre bronze',
  '#CBEA3A': 'volt lime neon',
  '#1F8049': 'green pine emerald',
  '#1D4A35': 'forest spruce fir gorge',
  '#6A6A3F': 'olive cargo camo',
  '#A9B79C': 'sage seafoam jade',
  '#A8E2CF': 'mint glow',
  '#17989B': 'teal turquoise aqua',
  '#C5DFEA': 'ice glacier tint',
  '#7DB1DE': 'sky unc carolina powder',
  '#2F72B5': 'blue azure marina',
  '#2247B0': 'royal cobalt sapphire',
  '#46678F': 'denim indigo',
  '#1C2947': 'navy obsidian midnight ink',
  '#563594': 'purple grape concord violet',
  '#BDA9DA': 'lilac lavender',
  '#C8A97E': 'tan beige khaki sand hemp sesame',
  '#9C8B78': 'taupe stone',
  '#C48A42': 'wheat flax',
  '#A66C36': 'gum',
  '#5E4030': 'brown mocha chocolate cacao cocoa earth',
};

const HEX_BY_WORD = new Map(
  Object.entries(COLOUR_WORDS).flatMap(([hex, words]) =>
    words.split(' ').map(word => [word, hex] as const),
  ),
);

/** `colour` is a colour word or `#RRGGBB`. */
export function findHexColour(colour: string): string | undefined {
  return /^#[0-9a-f]{6}$/i.test(colour)
    ? colour.toUpperCase()
    : HEX_BY_WORD.get(colour.toLowerCase());
}
