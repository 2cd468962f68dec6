import type { Catalog } from '../Catalog';
import type { rollCall as english } from '../en/rollCall';

export const rollCall: Catalog<typeof english> = {};
