import type { AppModule } from '../AppModule.js';

export const feedModule: AppModule = { name: 'feed', routes: [] };
