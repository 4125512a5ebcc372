export { useIosAnnouncement } from './announcements';
export { Avatar } from './content/Avatar';
export { Badge } from './content/Badge';
export { Banner } from './content/Banner';
export { Card, CardGroup, Divider, ListCard, ListCardItem } from './content/Card';
export { getToneColorName, Icon, IconCircle, type IconComponent } from './content/Icon';
export { ListRow } from './content/ListRow';
export { Logo } from './content/Logo';
export { ProgressBar } from './content/ProgressBar';
export { SectionHeader } from './content/SectionHeader';
export { StepProgress } from './content/StepProgress';
export { Text, type TextProps } from './content/Text';
export { Button, ButtonRow, type Action, type ButtonVariant } from './controls/Button';
export { Checkbox } from './controls/Checkbox';
export { Chip, ChipGroup } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { OptionCard } from './controls/OptionCard';
export { PressableSurface } from './controls/PressableSurface';
export { SegmentedControl } from './controls/SegmentedControl';
export { Switch } from './controls/Switch';
export { FieldMessage } from './fields/FieldMessage';
export { FormDateField, FormTextField, FormTimeField, TRANSLATED_ERROR } from './fields/FormFields';
export { DateField, TimeField } from './fields/PickerFields';
export { ScaleField } from './fields/ScaleField';
export { SearchField } from './fields/SearchField';
export { Stepper } from './fields/Stepper';
export { TextField, type TextFieldProps } from './fields/TextField';
export { fontAssets, fontFamilies } from './fonts';
export { StackHeader, TabHeader } from './layout/Headers';
export { Hero } from './layout/Hero';
export { LightStatusBar } from './layout/LightStatusBar';
export { ListScreen, Screen } from './layout/Screen';
export { useBottomInset } from './layout/useBottomInset';
export { useIsNarrowScreen } from './layout/useIsNarrowScreen';
export { ConfirmSheet } from './overlays/ConfirmSheet';
export { DiscardSheet, useDiscardGuard, type DiscardGuard } from './overlays/discardGuard';
export { Sheet, SheetScreen } from './overlays/Sheet';
export { SheetHost } from './overlays/SheetHost';
export { useToast } from './overlays/toastContext';
export { ToastProvider } from './overlays/ToastProvider';
export { EmptyState } from './states/EmptyState';
export { ErrorBanner, ErrorState } from './states/ErrorState';
export { Illustration } from './states/Illustration';
export { QueryState, type QueryResult } from './states/QueryState';
export { Skeleton, SkeletonGroup } from './states/Skeleton';
export {
  SkeletonCard,
  SkeletonDetail,
  SkeletonForm,
  SkeletonList,
  SkeletonRows,
} from './states/skeletonLayouts';
export { createThemedStyles, ThemeContext, useTheme } from './theme';
export { usePhoneCall } from './usePhoneCall';
