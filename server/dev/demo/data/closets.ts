import type { PairSpec } from '../pairs.js';
import type { Username } from './collectors.js';
import { SKUS, type ShoeKey } from './shoes.js';

/** The main login's spreadsheet. Its used pair arrives without photos. */
export const IMPORTED_ROWS = [
  ['sku', 'size', 'condition', 'willingness'],
  [SKUS.shatteredBackboard, '10.5', 'deadstock', '3'],
  [SKUS.royal, '10.5', 'deadstock', '2'],
  [SKUS.courtPurple, '10.5', 'deadstock', '1'],
  [SKUS.universityBlue, '10.5', 'deadstock', '1'],
  [SKUS.fireRed, '10.5', 'deadstock', '1'],
  [SKUS.militaryBlack, '10.5', 'deadstock', '2'],
  [SKUS.coolGrey, '10.5', 'deadstock', '1'],
  [SKUS.cherry, '10.5', 'deadstock', '1'],
  [SKUS.kentucky, '10', 'deadstock', '1'],
  [SKUS.dunkBrazil, '10.5', 'deadstock', '1'],
  [SKUS.jarritos, '10.5', 'deadstock', '3'],
  [SKUS.infrared90, '10.5', 'deadstock', '1'],
  [SKUS.silverBullet, '10.5', 'deadstock', '2'],
  [SKUS.mexico66, '10.5', 'deadstock', '1'],
  [SKUS.waveRunner, '10.5', 'deadstock', '1'],
  [SKUS.chuck70, '10', 'deadstock', '2'],
  [SKUS.clubC, '10.5', 'used', '1'],
];

export const CLOSET_ADDITIONS: [hoursAgo: number, owner: Username, ...pairs: PairSpec[]][] = [
  [900, 'kicksbyjo', { shoe: 'youthTriplePink', sizeUS: 6 }],
  [700, 'mia_midsole', { shoe: 'womensCoast', sizeUS: 8.5 }, { shoe: 'youthTriplePink' }],
  [600, 'zoe_hightops', { shoe: 'womensOrchid', sizeUS: 8.5 }],
  [400, 'kicksbyjo', { shoe: 'womensSeafoam', sizeUS: 12, willingness: 'maybe' }],
  [240, 'kicksbyjo', { shoe: 'panda', flawNote: 'Light creasing on both toe boxes.' }],
  [220, 'kicksbyjo', { shoe: 'zebra', willingness: 'untouchable' }],
  [200, 'kicksbyjo', { shoe: 'militaryBlue', sizeUS: 11 }],
  [190, 'deadstock_dan', { shoe: 'darkMocha' }],
  [170, 'omar_on_air', { shoe: 'darkMocha' }],
  [150, 'bigsam_soles', { shoe: 'darkMocha', willingness: 'maybe' }],
  [130, 'the_sneaker_archives', { shoe: 'darkMocha' }, { shoe: 'grinch' }],
  [110, 'marcus_og', { shoe: 'bredReimagined' }],
  [
    70,
    'kicksbyjo',
    { shoe: 'newBalance990', willingness: 'maybe', flawNote: 'Worn three times. Faint heel drag.' },
  ],
  [52, 'kicksbyjo', { shoe: 'lostAndFound' }],
  [27, 'retro_ray', { shoe: 'darkMocha', flawNote: 'Worn twice. Small scuff on the left heel.' }],
  [
    8,
    'vault_vic',
    { shoe: 'reverseMocha', willingness: 'untouchable' },
    { shoe: 'speedcat' },
    { shoe: 'kentucky' },
    { shoe: 'gazelle' },
    { shoe: 'gelNyc' },
  ],
  [3, 'ana_heat', { shoe: 'airMax1' }],
  [0.7, 'tomlaces', { shoe: 'darkMocha' }],
];

/** `sizes` defaults to the owner's size. */
type WishlistAddition = [hoursAgo: number, owner: Username, shoe: ShoeKey, sizes?: number[]];

export const WISHLIST_ADDITIONS: WishlistAddition[] = [
  [2900, 'kicksbyjo', 'grinch'],
  [2500, 'kicksbyjo', 'reverseMocha'],
  [2100, 'kicksbyjo', 'salomonXt6'],
  [1700, 'kicksbyjo', 'neon95'],
  [1300, 'kicksbyjo', 'pineGreen'],
  [1000, 'kicksbyjo', 'whiteCement'],
  [800, 'kicksbyjo', 'kayano'],
  [500, 'kicksbyjo', 'samba'],
  [420, 'kicksbyjo', 'newBalance550', [10, 10.5]],
  [330, 'kicksbyjo', 'airMax1'],
  [260, 'kicksbyjo', 'bredReimagined'],
  [210, 'kicksbyjo', 'darkMocha', [10.5, 11]],
  [205, 'kenji_kicks', 'darkMocha'],
  [198, 'solemara', 'darkMocha'],
  [192, 'crepcheck_cal', 'darkMocha', [11, 11.5]],
  [186, 'felix_fits', 'darkMocha'],
  [181, 'priya_pairs', 'darkMocha'],
  [176, 'zoe_hightops', 'darkMocha'],
  [172, 'gumsole_gus', 'darkMocha'],
  [168, 'noah_nb', 'lostAndFound'],
  [164, 'priya_pairs', 'lostAndFound'],
  [160, 'mia_midsole', 'womensOrchid', [8.5]],
  [140, 'zoe_hightops', 'womensCoast', [8.5]],
  [60, 'priya_pairs', 'mexico66'],
  [45, 'marcus_og', 'militaryBlack'],
  [21, 'tomlaces', 'lostAndFound'],
  [5, 'ana_heat', 'newBalance990'],
];
