import type { Catalog } from '../Catalog';
import type { notices as english } from '../en/notices';

export const notices: Catalog<typeof english> = {};
