import type { AppModule } from '../AppModule.js';

export const marketModule: AppModule = { name: 'market', routes: [] };
