export { Badge, StatusBadge, statusLooks } from './Badge';
export { Banner, ErrorBanner } from './Banner';
export { Button } from './Button';
export {
  ConfirmDialog,
  Dialog,
  DialogActions,
  DialogBody,
  DialogFrame,
  DialogLayer,
} from './Dialog';
export { DoneDialog } from './DoneDialog';
export { Field } from './Field';
export { Header } from './Header';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { Labelled } from './Labelled';
export { ListRow } from './ListRow';
export { PagedList, type PagedQuery } from './PagedList';
export { Picker } from './Picker';
export { RowGroup } from './RowGroup';
export { FormScroll, Screen } from './Screen';
export { SearchField } from './SearchField';
export { Segmented } from './Segmented';
export { EmptyState, LoadFailed, Loading, NotYetLoaded } from './States';
export { Text } from './Text';
export { Toggle } from './Toggle';
export { Touchable } from './Touchable';
