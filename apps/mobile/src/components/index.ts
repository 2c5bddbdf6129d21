export type { Action } from './buttons/action';
export { Button } from './buttons/Button';
export { ButtonRow } from './buttons/ButtonRow';
export { IconButton } from './buttons/IconButton';
export { PressableOpacity } from './buttons/PressableOpacity';
export { DISABLED_STYLE, PressableSurface } from './buttons/PressableSurface';
export { TextLink } from './buttons/TextLink';

export { BarChart } from './charts/BarChart';
export { DonutChart } from './charts/DonutChart';
export { LineChart } from './charts/LineChart';

export { Chip } from './controls/Chip';
export { ChipRow } from './controls/ChipRow';
export { SearchField } from './controls/SearchField';
export { SegmentedControl } from './controls/SegmentedControl';

export { Badge } from './feedback/Badge';
export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorState } from './feedback/ErrorState';
export { LoadingState } from './feedback/LoadingState';
export { ProgressBar } from './feedback/ProgressBar';
export { SkeletonSummary } from './feedback/SkeletonSummary';
export { showErrorToast, showToast } from './feedback/showToast';
export type { Tone } from './feedback/tone';

export { AmountField } from './fields/AmountField';
export { CategoryField } from './fields/CategoryField';
export { CodeField } from './fields/CodeField';
export { CurrencyField } from './fields/CurrencyField';
export { DateField } from './fields/DateField';
export { Field } from './fields/Field';
export { FieldRow } from './fields/FieldRow';
export { QuantityStepper } from './fields/QuantityStepper';
export { SelectField } from './fields/SelectField';
export { TextField } from './fields/TextField';

export { CategoryTile } from './icons/CategoryTile';
export { Icon } from './icons/Icon';
export { IconTile } from './icons/IconTile';
export { TILE_SHAPES, type TileSize } from './icons/tileShapes';

export { Card } from './layout/Card';
export { CardHeader } from './layout/CardHeader';
export { Divider } from './layout/Divider';
export { Freeze } from './layout/Freeze';
export { Hero } from './layout/Hero';
export { Screen } from './layout/Screen';
export { useListContentStyle } from './layout/screenInsets';
export { ScreenStatusBar } from './layout/ScreenStatusBar';
export { useLayoutWidth } from './layout/useLayoutWidth';
export { useRefreshControl } from './layout/useRefreshControl';

export { DetailRow } from './lists/DetailRow';
export { ItemRow } from './lists/ItemRow';
export { ListGroup } from './lists/ListGroup';
export { ListRow } from './lists/ListRow';
export { StatRow } from './lists/StatRow';
export { MIN_TALL_ROW_HEIGHT } from './lists/useRowStyles';

export { LargeTitleHeader } from './navigation/LargeTitleHeader';
export { NavigationHeader } from './navigation/NavigationHeader';
export { TabBar } from './navigation/TabBar';

export { BottomSheet, type SheetVisibilityProps } from './sheets/BottomSheet';
export { CATEGORY_OPTIONS, CategorySheet } from './sheets/CategorySheet';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { CurrencySheet } from './sheets/CurrencySheet';
export { DateSheet } from './sheets/DateSheet';
export { FormSheet } from './sheets/FormSheet';
export type { Option } from './sheets/OptionList';
export { MultiOptionSheet, OptionSheet } from './sheets/OptionSheet';
export { SHEET_OPEN_DURATION_MS, useCloseAndRun } from './sheets/sheetScheduler';
export { useDiscardConfirmation } from './sheets/useDiscardConfirmation';
export { useSheet } from './sheets/useSheet';

export { AmountHeading } from './text/AmountHeading';
export { ExchangeRateNote } from './text/ExchangeRateNote';
export { Footnote } from './text/Footnote';
export { GroupLabel } from './text/GroupLabel';
export { HeadlineAmount } from './text/HeadlineAmount';
export { MoneyTotalNote } from './text/MoneyTotalNote';
export { ScreenHeading } from './text/ScreenHeading';
export { SectionHeader } from './text/SectionHeader';
export { Text } from './text/Text';

export { UiProvider } from './UiProvider';
