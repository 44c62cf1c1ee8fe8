import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices } from '../core/device/ServicesContext';
import type { AuthenticatorStackParams } from '../screens/authenticator/routes';
import type { TraderStackParams } from '../screens/trader/routes';

type Links<Params extends ParamListBase> = Pick<LinkingOptions<Params>, 'config'>;

export const TRADER_LINKS: Links<TraderStackParams> = {
  config: {
    initialRouteName: 'Tabs',
    screens: {
      TradeDetail: 'app/trades/:tradeId',
      OfferDetail: 'app/offers/:offerId',
      Support: 'app/support/:tradeId',
      PairDetail: 'app/pairs/:itemId',
      ShoeDetail: { path: 'app/shoes/:shoeId', parse: { sizeUS: Number } },
      MemberProfile: 'app/members/:userId',
    },
  },
};

export const AUTHENTICATOR_LINKS: Links<AuthenticatorStackParams> = {
  config: {
    initialRouteName: 'Console',
    screens: { Inspection: 'app/inspections/:tradeId', CatalogueReview: 'app/catalogue-review' },
  },
};

/** Opens `crosslace://app/…` and `https://<API host>/app/…` links. */
export function useLinking<Params extends ParamListBase>(
  links: Links<Params>,
): LinkingOptions<Params> {
  const { apiUrl } = useServices();
  return useMemo(() => ({ ...links, prefixes: ['crosslace://', apiUrl] }), [links, apiUrl]);
}
