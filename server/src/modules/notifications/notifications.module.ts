import type { AppModule } from '../AppModule.js';

export const notificationsModule: AppModule = { name: 'notifications', routes: [] };
