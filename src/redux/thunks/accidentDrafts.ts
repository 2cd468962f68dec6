import { MAX_PHOTO_COUNT } from '../../domain/records/schemas/accidentSchema';
import {
  ACCIDENT_DRAFTS_KEY,
  selectAccidentDrafts,
  type AccidentDraft,
} from '../selectors/accidents';
import type { AppThunk } from '../store';
import { setLocalValue } from './localValues';
import { addPhoto } from './photos';

/** An undefined `content` removes the draft. */
export function setAccidentDraft(
  accidentId: string,
  content: Omit<AccidentDraft, 'accidentId'> | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const others = selectAccidentDrafts(getState()).filter(
      (draft) => draft.accidentId !== accidentId,
    );
    return dispatch(
      setLocalValue(
        ACCIDENT_DRAFTS_KEY,
        content ? [{ accidentId, ...content }, ...others] : others,
      ),
    );
  };
}

/**
 * If the phone killed the app behind an accident form's picker, adds the photos that the picker
 * returned to that draft and resolves to its accident id. Android keeps them only for this launch.
 */
export function recoverInterruptedDraft(): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState, { services }) => {
    const draft = selectAccidentDrafts(getState()).find(({ isPickerOpen }) => isPickerOpen);
    if (!draft) return undefined;
    const photoUrls = [...draft.values.photoUrls];
    const uris = await services.imagePicker.recoverImages();
    for (const uri of uris.slice(0, MAX_PHOTO_COUNT - photoUrls.length)) {
      photoUrls.push(await dispatch(addPhoto(uri)));
    }
    await dispatch(
      setAccidentDraft(draft.accidentId, {
        ...draft,
        values: { ...draft.values, photoUrls },
        isPickerOpen: false,
      }),
    );
    return draft.accidentId;
  };
}
