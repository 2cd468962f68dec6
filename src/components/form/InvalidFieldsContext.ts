import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

export type ViewRef = ComponentRef<typeof View>;

/** The views of the fields that show an error, so that the form can scroll to the first. */
export const InvalidFieldsContext = createContext<Set<ViewRef> | null>(null);

export function useInvalidFieldRef(isInvalid: boolean): RefObject<ViewRef | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<ViewRef>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view) return undefined;
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [invalidFields, isInvalid]);

  return viewRef;
}
