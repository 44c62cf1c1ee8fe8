import type { AppModule } from '../AppModule.js';

export const supportModule: AppModule = { name: 'support', routes: [] };
