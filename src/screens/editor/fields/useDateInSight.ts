import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** A thumb that is already on its way to Save lands within this time. */
const GLANCE_MILLISECONDS = 500;
/** The field's label and its date. */
const DATE_LINE_HEIGHT = 56;

interface DateInSight {
  fieldRef: RefObject<View | null>;
  footerRef: RefObject<View | null>;
  /** The date came while its field was scrolled away or under the keyboard. */
  hidden: boolean;
  /** It came too lately to have been seen. */
  justCame: boolean;
}

/** Follows a date that the owner did not enter, so that Save never takes one unseen. */
export function useDateInSight(date: string | undefined): DateInSight {
  const fieldRef = useRef<View>(null);
  const footerRef = useRef<View>(null);
  const [hidden, setHidden] = useState<string>();
  const [seen, setSeen] = useState(date);

  useEffect(() => {
    if (!date) return undefined;
    fieldRef.current?.measureInWindow((_left, top) =>
      footerRef.current?.measureInWindow((_footerLeft, footerTop) => {
        if (top < DATE_LINE_HEIGHT || top + DATE_LINE_HEIGHT > footerTop) setHidden(date);
      }),
    );
    const glance = setTimeout(() => setSeen(date), GLANCE_MILLISECONDS);
    return () => clearTimeout(glance);
  }, [date]);

  return {
    fieldRef,
    footerRef,
    hidden: !!date && hidden === date,
    justCame: !!date && seen !== date,
  };
}
