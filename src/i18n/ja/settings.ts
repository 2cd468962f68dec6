import type { Catalog } from '../Catalog';
import type { settings as english } from '../en/settings';

export const settings: Catalog<typeof english> = {};
