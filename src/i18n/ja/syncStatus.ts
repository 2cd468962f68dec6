import type { Catalog } from '../Catalog';
import type { syncStatus as english } from '../en/syncStatus';

export const syncStatus: Catalog<typeof english> = {};
