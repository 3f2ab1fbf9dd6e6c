import type { ApiClient } from '@arrivo/api-client';

import { createRequiredContext } from '../createRequiredContext';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
