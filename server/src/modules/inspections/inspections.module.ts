import type { AppModule } from '../AppModule.js';

export const inspectionsModule: AppModule = { name: 'inspections', routes: [] };
