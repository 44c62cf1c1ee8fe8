import type { AppModule } from '../AppModule.js';

export const wishlistModule: AppModule = { name: 'wishlist', routes: [] };
