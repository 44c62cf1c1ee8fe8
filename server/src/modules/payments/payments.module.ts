import type { AppModule } from '../AppModule.js';

export const paymentsModule: AppModule = { name: 'payments', routes: [] };
