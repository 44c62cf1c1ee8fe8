import type { AppModule } from '../AppModule.js';

export const socialModule: AppModule = { name: 'social', routes: [] };
