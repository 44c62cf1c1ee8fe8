import { createRequiredContext } from '../../ui/createRequiredContext';
import type { ApiClient } from './client';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
