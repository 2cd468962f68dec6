import type { Catalog } from '../Catalog';
import type { expiries as english } from '../en/expiries';

export const expiries: Catalog<typeof english> = {};
