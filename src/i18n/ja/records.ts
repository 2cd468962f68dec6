import type { Catalog } from '../Catalog';
import type { records as english } from '../en/records';

export const records: Catalog<typeof english> = {};
