import type { AppModule } from '../AppModule.js';

export const importsModule: AppModule = { name: 'imports', routes: [] };
