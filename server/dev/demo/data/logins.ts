import type { AccountName } from './collectors.js';

/** Each description holds for freshly seeded data, before the clock or a parcel moves. */
export const DEMO_LOGINS: [accountName: AccountName, description: string][] = [
  [
    'kicksbyjo',
    'Start here. Matches, offers, the Trusted waiting message, and a refund after the other pair failed.',
  ],
  ['authenticator', 'The console, with parcels in every queue.'],
  ['reviewer', 'A second authenticator, who can decide the requested review.'],
  ['tomlaces', 'The other half of @kicksbyjo’s best match. Both pairs of a trade have passed.'],
  ['solemara', 'My pair failed and is on its way back. Has a support conversation.'],
  ['gumsole_gus', 'Both pairs failed.'],
  ['the_sneaker_archives', 'One of my five failed. It’s back in my Closet, to be corrected.'],
  ['ivy_insoles', 'Do not ship: their pair failed first. Another trade’s refund is pending.'],
  ['noah_nb', 'My parcel is still on its way in and will be sent back.'],
  ['mia_midsole', 'I ran out of time to pay for one trade, and to ship another.'],
  ['zoe_hightops', 'They ran out of time to pay for one trade, and to ship another.'],
  ['kenji_kicks', 'My return was undeliverable and needs an address.'],
  ['omar_on_air', 'My parcel was lost. Compensation waits for an authenticator.'],
  ['deadstock_dan', 'My pair is flagged, and I’ve requested a review.'],
];
