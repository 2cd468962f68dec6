import type { Catalog } from '../Catalog';
import type { workReport as english } from '../en/workReport';

export const workReport: Catalog<typeof english> = {};
