import type { Catalog } from '../Catalog';
import type { exportRecords as english } from '../en/exportRecords';

export const exportRecords: Catalog<typeof english> = {};
