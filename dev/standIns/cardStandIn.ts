import type { CardService } from '../../src/core/device/services';
import { callDevRoute } from '../devApi';

/** Authorises the card at the development server's payment stand-in. */
export function createCardStandIn(apiUrl: string): CardService {
  return {
    authoriseCard: ({ paymentId }, card) =>
      callDevRoute(apiUrl, `/payments/${paymentId}/card`, { cardNumber: card.number }),
  };
}
