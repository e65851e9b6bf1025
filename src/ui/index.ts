export { Badge } from './Badge';
export { Button, IconButton } from './Button';
export { Card, Divider, SectionHeading } from './Card';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export { Deferred } from './Deferred';
export { EmptyState } from './EmptyState';
export { declareLanguage, outOfReach, useAnnouncement, useDismissKey } from './focus';
export { goBack } from './goBack';
export { Emblem, Icon, type Glyph } from './Icon';
export { useLayout } from './layout';
export { ListRow, SwitchRow } from './ListRow';
export { memoWithStableHandlers } from './memoWithStableHandlers';
export { Notice } from './Notice';
export { NoticeQueue } from './NoticeQueue';
export { Dialog } from './overlay/Dialog';
export { Overlay, OverlayHost } from './overlay/Overlay';
export { useToast } from './overlay/overlays';
export { Sheet } from './overlay/Sheet';
export { useConfirm } from './overlay/useConfirm';
export { ProgressBar, Spinner } from './ProgressBar';
export { Screen } from './Screen';
export { Segmented } from './Segmented';
export { LiveText, Text, textStyles } from './Text';
export { FieldError, TextField, type TextFieldProps } from './TextField';
export {
  makeStyles,
  radius,
  space,
  TOUCH_TARGET,
  useColors,
  type ColorName,
  type Tone,
} from './theme';
export { ThumbnailImage } from './ThumbnailImage';
export { Touchable } from './Touchable';
export { loadTypeface } from './typeface';
export { useAction } from './useAction';
