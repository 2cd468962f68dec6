import type { Catalog } from '../Catalog';
import type { recordCheck as english } from '../en/recordCheck';

export const recordCheck: Catalog<typeof english> = {};
