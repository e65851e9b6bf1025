'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect } from 'react';
import type { AppCalls } from './messages';
import { serveApp } from './serveApp';

let isServing = false;

/** The page inside the phone's hidden web view. It draws nothing, and lives to run jobs. */
export default function EnginePage(app: AppCalls & { dom?: DOMProps }): null {
  useEffect(() => {
    // Expo makes new functions for the same calls whenever the app renders.
    if (isServing) return;
    isServing = true;
    void serveApp(app, `${process.env.EXPO_BASE_URL}engine/`);
  }, [app]);
  return null;
}
