import type { Catalog } from '../Catalog';
import type { summary as english } from '../en/summary';

export const summary: Catalog<typeof english> = {};
