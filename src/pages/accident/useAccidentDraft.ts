import { useCallback, useEffect, useRef, useState } from 'react';

import type { AccidentFormValues } from '../../domain/accidents/accidentForm';
import { useAppDispatch } from '../../redux/hooks';
import type { AccidentDraft } from '../../redux/selectors/accidents';
import { setAccidentDraft } from '../../redux/thunks/accidentDrafts';

interface AccidentDraftControls {
  isPickerOpen: boolean;
  setPickerOpen: (isOpen: boolean) => Promise<void>;
  /** For a form that is closing: removes the draft and stores no further change. */
  deleteDraft: () => Promise<void>;
}

/** Stores the form's input on each change, so that it survives the app being killed. */
export function useAccidentDraft(
  { accidentId, baseMutationId }: Pick<AccidentDraft, 'accidentId' | 'baseMutationId'>,
  values: AccidentFormValues,
  hasUnsavedChanges: boolean,
): AccidentDraftControls {
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const stateRef = useRef({ values, hasUnsavedChanges, isPickerOpen: false, isDeleted: false });

  const updateDraft = useCallback(
    async (changes: Partial<typeof stateRef.current>): Promise<void> => {
      const state = Object.assign(stateRef.current, changes);
      const isNeeded = !state.isDeleted && (state.hasUnsavedChanges || state.isPickerOpen);
      const content = isNeeded
        ? { values: state.values, baseMutationId, isPickerOpen: state.isPickerOpen }
        : undefined;
      // The form still holds the input, and saving it reports a storage failure.
      await dispatch(setAccidentDraft(accidentId, content)).catch(() => undefined);
    },
    [accidentId, baseMutationId, dispatch],
  );

  useEffect(() => {
    void updateDraft({ values, hasUnsavedChanges });
  }, [hasUnsavedChanges, updateDraft, values]);

  return {
    isPickerOpen,
    setPickerOpen: (isOpen) => {
      setIsPickerOpen(isOpen);
      return updateDraft({ isPickerOpen: isOpen });
    },
    deleteDraft: () => updateDraft({ isDeleted: true }),
  };
}
