// By name, because with `export *` Metro would load every part as soon as one is used.
export { ActionSheet, type SheetAction } from './ActionSheet';
export { Avatar } from './Avatar';
export { Banner } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { Chip } from './Chip';
export { ChoiceRow, type Choice } from './ChoiceRow';
export { ConfirmPrompt } from './ConfirmPrompt';
export { CountBadge } from './CountBadge';
export { CrashBoundary } from './CrashBoundary';
export { DateTimeField } from './DateTimeField';
export { acceptTap } from './doubleTap';
export { drawDistance } from './drawDistance';
export { Icon, IconTile, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { LinkRow, type RowProps } from './LinkRow';
export { MoveButtons } from './MoveButtons';
export { closeSheets, isSheetOpen } from './openSheets';
export { Page } from './Page';
export { Pill } from './Pill';
export { ProgressBar } from './ProgressBar';
export { SearchField } from './SearchField';
export { SectionCard } from './SectionCard';
export { Segments } from './Segments';
export { Sheet } from './Sheet';
export { SheetOption } from './SheetOption';
export { Spinner } from './Spinner';
export { StateCard } from './StateCard';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TextField } from './TextField';
export { TopBar } from './TopBar';
export { Touchable } from './Touchable';
export {
  ToastClearance,
  ToastProvider,
  useToast,
  useToastAction,
} from './Toast';
