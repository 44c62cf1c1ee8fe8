import type { AppModule } from '../AppModule.js';
import { socialRoutes } from './social.routes.js';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS } from './social.rules.js';

export const socialModule: AppModule = {
  name: 'social',
  routes: socialRoutes,
  constants: { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS },
};
