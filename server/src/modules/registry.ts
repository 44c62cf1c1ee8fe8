import { purgeIdempotencyRecords } from '../http/WriteExecutor.js';
import type { OutboxHandlers } from '../jobs/Outbox.js';
import type { AppModule } from './AppModule.js';
import { accountModule } from './account/account.module.js';
import { authModule } from './auth/auth.module.js';
import { catalogueModule } from './catalogue/catalogue.module.js';
import { closetModule } from './closet/closet.module.js';
import { feedModule } from './feed/feed.module.js';
import { healthModule } from './health/health.module.js';
import { importsModule } from './imports/imports.module.js';
import { inspectionsModule } from './inspections/inspections.module.js';
import { linksModule } from './links/links.module.js';
import { marketModule } from './market/market.module.js';
import { mediaModule } from './media/media.module.js';
import { notificationsModule } from './notifications/notifications.module.js';
import { offersModule } from './offers/offers.module.js';
import { paymentsModule } from './payments/payments.module.js';
import { shipmentsModule } from './shipments/shipments.module.js';
import { socialModule } from './social/social.module.js';
import { supportModule } from './support/support.module.js';
import { tradesModule } from './trades/trades.module.js';
import { webhooksModule } from './webhooks/webhooks.module.js';
import { wishlistModule } from './wishlist/wishlist.module.js';

export const modules: AppModule[] = [
  healthModule,
  authModule,
  accountModule,
  linksModule,
  catalogueModule,
  mediaModule,
  closetModule,
  wishlistModule,
  importsModule,
  marketModule,
  offersModule,
  // Before trades, so that the tracking poll runs before shipping deadlines are applied.
  webhooksModule,
  tradesModule,
  paymentsModule,
  shipmentsModule,
  inspectionsModule,
  socialModule,
  feedModule,
  notificationsModule,
  supportModule,
];

export const routes = modules.flatMap(module => module.routes);

export const jobs = [...modules.flatMap(module => module.jobs ?? []), purgeIdempotencyRecords];

export const outboxHandlers: OutboxHandlers = Object.assign(
  {},
  ...modules.map(module => module.outboxHandlers),
);
