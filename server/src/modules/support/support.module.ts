import type { AppModule } from '../AppModule.js';
import { supportRoutes } from './support.routes.js';
import { MAX_SUPPORT_MESSAGE_LENGTH } from './support.rules.js';
import { deleteProviderConversation, SUPPORT_DELETION_TASK } from './supportDeletion.service.js';
import {
  pollSupportConversations,
  SUPPORT_SYNC_TASK,
  syncConversation,
} from './supportSync.service.js';

export const supportModule: AppModule = {
  name: 'support',
  routes: supportRoutes,
  jobs: [pollSupportConversations],
  outboxHandlers: {
    [SUPPORT_SYNC_TASK]: syncConversation,
    [SUPPORT_DELETION_TASK]: deleteProviderConversation,
  },
  constants: { MAX_SUPPORT_MESSAGE_LENGTH },
};
