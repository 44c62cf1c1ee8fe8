import {
  applyDeadlines,
  createFailAction,
  createReviewAction,
  createSupportAction,
  deliverParcel,
  dispatchOutboundParcel,
  injectRefundFailure,
  markParcelLost,
  markParcelUndeliverable,
  passPairs,
  payCharge,
  scanParcel,
  shipParcel,
} from '../tradeActions.js';
import { listArrivalSteps, type TradeScenario } from '../tradeEvents.js';

const failWornPair = createFailAction(
  'condition_mismatch',
  'Both outsoles show wear at the heel.',
  ['heel', 'midsole', 'toe'],
);
const failWrongSize = createFailAction(
  'wrong_size',
  'The size tags are half a size below the listing.',
  ['heel'],
);
const failDefectivePair = createFailAction(
  'defect',
  'The right midsole is coming away at the toe.',
  ['toe'],
);
const failUnverifiedPair = createFailAction(
  'not_authentic',
  'The heel stitching and size tag don’t match retail pairs.',
  ['heel'],
);

/** Trades that are still under way, or that ended without an exchange. `logins.ts` describes them. */
export const TRADE_SCENARIOS: Record<string, TradeScenario> = {
  awaitingPayment: {
    offer: {
      hoursAgo: 9,
      from: 'kicksbyjo',
      fromShoes: ['coolGrey'],
      to: 'priya_pairs',
      toShoes: ['newBalance992'],
      cashDollars: 45,
    },
    steps: [],
  },
  awaitingShipment: {
    offer: {
      hoursAgo: 44,
      from: 'heatcheck_hal',
      fromShoes: ['kayano'],
      to: 'kicksbyjo',
      toShoes: ['infrared90'],
    },
    steps: [
      [42, payCharge],
      [22, shipParcel, 'from'],
    ],
  },
  trustedWaiting: {
    offer: {
      hoursAgo: 115,
      from: 'marcus_og',
      fromShoes: ['seaSalt9060'],
      to: 'kicksbyjo',
      toShoes: ['fireRed'],
      cashDollars: 65,
    },
    steps: [...listArrivalSteps(115), [10, passPairs, 'to']],
  },
  readyToShipOnward: {
    offer: {
      hoursAgo: 118,
      from: 'dee_dunks',
      fromShoes: ['dunkUnc'],
      to: 'tomlaces',
      toShoes: ['courtPurple'],
      cashDollars: 40,
    },
    steps: [...listArrivalSteps(118), [6, passPairs]],
  },
  oneSideFailed: {
    offer: {
      hoursAgo: 146,
      from: 'kicksbyjo',
      fromShoes: ['militaryBlue'],
      to: 'solemara',
      toShoes: ['zebra'],
      sizeUS: 11,
      cashDollars: 40,
    },
    steps: [
      ...listArrivalSteps(146),
      [45, passPairs, 'from'],
      [44, failWornPair, 'to'],
      [23, dispatchOutboundParcel],
      [
        20,
        createSupportAction(
          'Do I have to pay for the return?',
          'No, the return is on us. You can follow it with the tracking number on your trade.',
        ),
        'to',
      ],
    ],
  },
  bothSidesFailed: {
    offer: {
      hoursAgo: 126,
      from: 'gumsole_gus',
      fromShoes: ['panda'],
      to: 'toebox_theo',
      toShoes: ['newBalance990'],
      cashDollars: 75,
    },
    steps: [...listArrivalSteps(126), [18, failWrongSize, 'from'], [17, failDefectivePair, 'to']],
  },
  oneOfFiveFailed: {
    offer: {
      hoursAgo: 290,
      from: 'the_sneaker_archives',
      fromShoes: ['panda', 'royal', 'thunder', 'cherry', 'syracuse'],
      to: 'bigsam_soles',
      toShoes: ['reverseMocha'],
    },
    steps: [
      ...listArrivalSteps(290),
      [180, passPairs, 'to'],
      [179, failDefectivePair, 'from'],
      [170, dispatchOutboundParcel],
      [100, deliverParcel],
    ],
  },
  doNotShip: {
    offer: {
      hoursAgo: 80,
      from: 'felix_fits',
      fromShoes: ['newBalance990'],
      to: 'ivy_insoles',
      toShoes: ['kayano'],
    },
    steps: [
      [78, payCharge],
      [70, shipParcel, 'from'],
      [14, scanParcel, 'from'],
      [5, failWrongSize, 'from'],
    ],
  },
  parcelStillInbound: {
    offer: {
      hoursAgo: 100,
      from: 'crepcheck_cal',
      fromShoes: ['panda'],
      to: 'noah_nb',
      toShoes: ['rainCloud'],
      cashDollars: 30,
    },
    steps: [
      [98, payCharge],
      [90, shipParcel, 'from'],
      [28, shipParcel, 'to'],
      [16, scanParcel, 'from'],
      [3, failDefectivePair, 'from'],
    ],
  },
  paymentTimeout: {
    offer: {
      hoursAgo: 62,
      from: 'mia_midsole',
      fromShoes: ['samba'],
      to: 'zoe_hightops',
      toShoes: ['universityBlue'],
      cashDollars: 120,
    },
    steps: [[37, applyDeadlines, 'from']],
  },
  shippingTimeout: {
    offer: {
      hoursAgo: 250,
      from: 'zoe_hightops',
      fromShoes: ['chuck70'],
      to: 'mia_midsole',
      toShoes: ['gazelle'],
    },
    steps: [
      [248, payCharge],
      [230, shipParcel, 'from'],
      [170, scanParcel, 'from'],
      [128, applyDeadlines, 'to'],
      [120, dispatchOutboundParcel, 'from'],
      [55, deliverParcel, 'from'],
    ],
  },
  refundPendingAndReviewRequested: {
    offer: {
      hoursAgo: 195,
      from: 'ivy_insoles',
      fromShoes: ['bredReimagined'],
      to: 'deadstock_dan',
      toShoes: ['zebra'],
      cashDollars: 40,
    },
    steps: [
      ...listArrivalSteps(195),
      [86, passPairs, 'from'],
      // The refund's first attempt and both retries fail, which leaves it for an authenticator.
      [85.5, injectRefundFailure, 'from'],
      [85.5, failUnverifiedPair, 'to'],
      [85.4, injectRefundFailure, 'from'],
      [85.3, injectRefundFailure, 'from'],
      [76, dispatchOutboundParcel],
      [26, deliverParcel],
      [
        12,
        createReviewAction('I bought these in store on release day and still have the receipt.'),
        'to',
      ],
    ],
  },
  undeliverableReturn: {
    offer: {
      hoursAgo: 215,
      from: 'kenji_kicks',
      fromShoes: ['mexico66'],
      to: 'toebox_theo',
      toShoes: ['zebra'],
      cashDollars: 125,
    },
    steps: [
      ...listArrivalSteps(215),
      [106, passPairs, 'from'],
      [105, failWrongSize, 'to'],
      [96, dispatchOutboundParcel],
      [31, deliverParcel, 'to'],
      [6, markParcelUndeliverable, 'from'],
    ],
  },
  lostParcel: {
    offer: {
      hoursAgo: 400,
      from: 'omar_on_air',
      fromShoes: ['infrared90'],
      to: 'gumsole_gus',
      toShoes: ['waveRunner'],
    },
    steps: [
      [398, payCharge],
      [372, shipParcel],
      [310, scanParcel, 'to'],
      [300, passPairs, 'to'],
      [13, markParcelLost, 'from'],
    ],
  },
};
