import { useState } from 'react';

import { useServices } from './useServices';

/** `existingId`, or an id generated when the form opens, so that a repeated save is one record. */
export function useRecordId(existingId: string | undefined): string {
  const { generateId } = useServices();
  const [newId] = useState(() => generateId());
  return existingId ?? newId;
}
