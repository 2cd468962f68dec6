import type { Catalog } from '../Catalog';
import type { feedback as english } from '../en/feedback';

export const feedback: Catalog<typeof english> = {};
