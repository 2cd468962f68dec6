import type { Catalog } from '../Catalog';
import type { home as english } from '../en/home';

export const home: Catalog<typeof english> = {};
