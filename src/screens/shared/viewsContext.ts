import { createContext, useContext, type ComponentType, type PropsWithChildren } from 'react';
import type { DatePickerProps, ViewfinderProps } from '@/model/ports/capture';
import type { KeysAndWheelProps, PdfViewProps } from '@/model/ports/sharing';

/** The components that differ between a phone and a browser. */
export type Views = {
  DatePicker: ComponentType<DatePickerProps>;
  Viewfinder: ComponentType<ViewfinderProps>;
  HiddenEngine: ComponentType;
  KeysAndWheel: ComponentType<PropsWithChildren<KeysAndWheelProps>>;
  PdfView?: ComponentType<PdfViewProps>;
};

export const ViewsContext = createContext<Views | undefined>(undefined);

export function useViews(): Views {
  const views = useContext(ViewsContext);
  if (!views) throw new Error('This component stands outside the root layout');
  return views;
}
