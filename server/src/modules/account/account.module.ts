import type { AppModule } from '../AppModule.js';
import { TRUSTED_TRADE_COUNT } from '../members/members.rules.js';
import { accountRoutes } from './account.routes.js';
import { USERNAME_RULE } from './account.rules.js';
import { MAX_ADDRESS_LINE_LENGTH, POSTAL_CODE_RULE, STATE_CODES } from './address.rules.js';

export const accountModule: AppModule = {
  name: 'account',
  routes: accountRoutes,
  constants: {
    USERNAME_RULE,
    TRUSTED_TRADE_COUNT,
    MAX_ADDRESS_LINE_LENGTH,
    POSTAL_CODE_RULE,
    STATE_CODES,
  },
};
