import type { AppModule } from '../AppModule.js';
import { mediaRoutes } from './media.routes.js';
import { UNATTACHED_UPLOAD_LIFETIME_MS } from './media.rules.js';
import { purgeExpiredUploads } from './uploads.service.js';

export const mediaModule: AppModule = {
  name: 'media',
  routes: mediaRoutes,
  jobs: [purgeExpiredUploads],
  constants: { UNATTACHED_UPLOAD_LIFETIME_MS },
};
