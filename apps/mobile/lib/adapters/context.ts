import { createRequiredContext } from '../createRequiredContext';
import type { Adapters } from '.';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
