import type { Catalog } from '../Catalog';
import type { inspection as english } from '../en/inspection';

export const inspection: Catalog<typeof english> = {};
