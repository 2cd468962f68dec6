import type { Catalog } from '../Catalog';
import type { notifications as english } from '../en/notifications';

export const notifications: Catalog<typeof english> = {};
