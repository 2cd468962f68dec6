import type { Catalog } from '../Catalog';
import type { history as english } from '../en/history';

export const history: Catalog<typeof english> = {};
