import type { Catalog } from '../Catalog';
import type { accident as english } from '../en/accident';

export const accident: Catalog<typeof english> = {};
