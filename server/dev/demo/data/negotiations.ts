import type { Negotiation } from '../offerEvents.js';

export const NEGOTIATIONS: Negotiation[] = [
  {
    hoursAgo: 120,
    from: 'heatcheck_hal',
    fromShoes: ['airForce1'],
    to: 'kicksbyjo',
    toShoes: ['royal'],
    cashDollars: 90,
    declinedHoursAgo: 112,
  },
  {
    hoursAgo: 50,
    from: 'kicksbyjo',
    fromShoes: ['waveRunner'],
    to: 'vault_vic',
    toShoes: ['salomonXt6'],
  },
  {
    hoursAgo: 41,
    from: 'omar_on_air',
    fromShoes: ['kentucky'],
    to: 'kicksbyjo',
    toShoes: ['kentucky'],
  },
  {
    hoursAgo: 33,
    from: 'lacedbyleo',
    fromShoes: ['whiteCement'],
    to: 'kicksbyjo',
    toShoes: ['cherry'],
    cashDollars: 30,
    counter: { hoursAgo: 19, cashDollars: 60 },
  },
  {
    hoursAgo: 30,
    from: 'kicksbyjo',
    fromShoes: ['dunkBrazil', 'silverBullet'],
    to: 'dee_dunks',
    toShoes: ['pineGreen'],
    counter: { hoursAgo: 4, cashDollars: 40 },
  },
  {
    hoursAgo: 1.5,
    from: 'heatcheck_hal',
    fromShoes: ['neon95'],
    to: 'kicksbyjo',
    toShoes: ['universityBlue'],
    cashDollars: 15,
  },
];
