import type { AppModule } from '../AppModule.js';

export const closetModule: AppModule = { name: 'closet', routes: [] };
