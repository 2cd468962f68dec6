import { useEffect, useRef, useState, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { ViewRef } from './InvalidFieldsContext';

const SCROLL_MARGIN = 48;

interface ErrorScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<ViewRef | null>;
  invalidFields: Set<ViewRef>;
}

function measureTop(field: ViewRef, content: ViewRef): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost invalid field each time `blockedSubmitCount` increases. */
export function useScrollToFirstError(blockedSubmitCount: number): ErrorScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewRef>(null);
  const [invalidFields] = useState(() => new Set<ViewRef>());

  useEffect(() => {
    const content = contentRef.current;
    if (blockedSubmitCount === 0 || !content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SCROLL_MARGIN) }),
    );
  }, [blockedSubmitCount, invalidFields]);

  return { scrollRef, contentRef, invalidFields };
}
