import { createContext, use, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

/** Long enough for a form to validate its fields and render their errors. */
const SETTLE_MS = 120;
/** Room above an error for the field and the label that it belongs to. */
const FIELD_HEIGHT = 140;

/** Registers an error's view with the enclosing screen. Returns a function that unregisters it. */
export const AddError = createContext<(error: View) => () => void>(() => () => {});

const boxOf = (view: View) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** Scrolls a screen to its topmost error, so that the person sees why submitting failed. */
export function useRevealErrors() {
  const scroller = useRef<ScrollView>(null);
  const viewport = useRef<View>(null);
  const contentTop = useRef<View>(null);

  const [actions] = useState(() => {
    const errors = new Set<View>();

    async function scrollToFirst() {
      if (!viewport.current || !contentTop.current || errors.size === 0) return;
      const [visible, content] = await Promise.all([
        boxOf(viewport.current),
        boxOf(contentTop.current),
      ]);
      const [first] = (await Promise.all([...errors].map(boxOf))).sort((a, b) => a.top - b.top);
      if (first && (first.top < visible.top || first.bottom > visible.bottom))
        scroller.current?.scrollTo({
          y: Math.max(first.top - content.top - FIELD_HEIGHT, 0),
          animated: false,
        });
    }
    const reveal = () => void setTimeout(() => void scrollToFirst(), SETTLE_MS);

    function addError(error: View) {
      errors.add(error);
      reveal();
      return () => void errors.delete(error);
    }
    return { reveal, addError };
  });
  return { scroller, viewport, contentTop, ...actions };
}

/** The ref to put on an error's view, so that the enclosing screen can scroll to it. */
export function useErrorRef() {
  const view = useRef<View>(null);
  const addError = use(AddError);
  useEffect(() => (view.current ? addError(view.current) : undefined), [addError]);
  return view;
}
