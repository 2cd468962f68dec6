import type { Catalog } from '../Catalog';
import type { passwordReset as english } from '../en/passwordReset';

export const passwordReset: Catalog<typeof english> = {};
