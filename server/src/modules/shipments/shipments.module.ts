import type { AppModule } from '../AppModule.js';

export const shipmentsModule: AppModule = { name: 'shipments', routes: [] };
