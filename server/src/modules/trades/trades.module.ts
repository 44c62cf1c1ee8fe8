import type { AppModule } from '../AppModule.js';

export const tradesModule: AppModule = { name: 'trades', routes: [] };
