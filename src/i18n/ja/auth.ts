import type { Catalog } from '../Catalog';
import type { auth as english } from '../en/auth';

export const auth: Catalog<typeof english> = {};
