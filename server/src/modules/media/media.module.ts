import type { AppModule } from '../AppModule.js';

export const mediaModule: AppModule = { name: 'media', routes: [] };
