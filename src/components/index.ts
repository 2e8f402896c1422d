export { Badge } from './Badge';
export { Button } from './Button';
export { Card, Divider, RowGroup } from './Card';
export { Chip, ChipRow } from './Chip';
export { Avatar, IconCircle } from './Circle';
export { ConfirmDialog, type DialogOverlayProps } from './ConfirmDialog';
export { FieldCard } from './FieldCard';
export { FieldError } from './FieldError';
export { FormScreen } from './FormScreen';
export { PageHeading, Section } from './Headings';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { Logo } from './Logo';
export { MarkupField } from './MarkupField';
export { ErrorNotice, Notice } from './Notice';
export { ChoiceRow, Row, SwitchRow } from './Row';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { SegmentedControl } from './SegmentedControl';
export { SelectField, type SelectOption } from './SelectField';
export { ShareButton } from './ShareButton';
export { Sheet } from './Sheet';
export { SheetPresence } from './SheetPresence';
export { Skeleton, SkeletonBlock, SkeletonRows } from './Skeleton';
export { SnackbarProvider, useSnackbar } from './Snackbar';
export { EmptyState, ErrorState, OfflineState, QueryState } from './States';
export { Text } from './Text';
export {
  EmailField,
  NewPasswordField,
  PasswordField,
  TextField,
} from './TextField';
export { Touchable } from './Touchable';
export { DiscardDialog } from './UnsavedChangesGuard';
