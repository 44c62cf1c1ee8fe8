import { FAIL_REASONS, QUEUE_NAMES } from '../../db/schema/inspections.js';
import type { AppModule } from '../AppModule.js';
import { TRACKING_NUMBER_RULE } from '../shipments/shipments.rules.js';
import { inspectionRoutes } from './inspections.routes.js';
import { queueRoutes } from './queues.routes.js';
import { reviewRoutes } from './reviews.routes.js';
import {
  FAIL_REASON_TEXT,
  MAX_EVIDENCE_PHOTO_COUNT,
  MAX_INSPECTION_NOTE_LENGTH,
  REVIEW_WINDOW_DAYS,
} from './verdicts.rules.js';

export const inspectionsModule: AppModule = {
  name: 'inspections',
  routes: [...queueRoutes, ...inspectionRoutes, ...reviewRoutes],
  constants: {
    FAIL_REASONS: FAIL_REASONS.map(value => ({ value, ...FAIL_REASON_TEXT[value] })),
    MAX_EVIDENCE_PHOTO_COUNT,
    MAX_INSPECTION_NOTE_LENGTH,
    QUEUE_NAMES,
    REVIEW_WINDOW_DAYS,
    TRACKING_NUMBER_RULE,
  },
};
