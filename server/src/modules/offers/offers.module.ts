import type { AppModule } from '../AppModule.js';

export const offersModule: AppModule = { name: 'offers', routes: [] };
