import type { Catalog } from '../Catalog';
import type { timer as english } from '../en/timer';

export const timer: Catalog<typeof english> = {};
