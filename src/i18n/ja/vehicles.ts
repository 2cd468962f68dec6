import type { Catalog } from '../Catalog';
import type { vehicles as english } from '../en/vehicles';

export const vehicles: Catalog<typeof english> = {};
