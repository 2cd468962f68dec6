import type { Catalog } from '../Catalog';
import type { reminders as english } from '../en/reminders';

export const reminders: Catalog<typeof english> = {};
