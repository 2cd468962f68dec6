import type { Catalog } from '../Catalog';
import type { account as english } from '../en/account';

export const account: Catalog<typeof english> = {};
