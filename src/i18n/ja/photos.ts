import type { Catalog } from '../Catalog';
import type { photos as english } from '../en/photos';

export const photos: Catalog<typeof english> = {};
