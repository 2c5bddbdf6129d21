import { getScopeLabel, type Asset, type ExportScope } from '@inventory/core';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { CategoryTile, IconTile, OptionSheet, type SheetVisibilityProps } from '../../components';
import { listScopes } from './listScopes';

const ICON_BY_SCOPE_TYPE = {
  all: Package,
  losses: ShieldAlert,
  selection: ListChecks,
  room: DoorOpen,
};

// A room and a category can have the same name, such as "Office".
const DESCRIPTION_BY_SCOPE_TYPE: Record<ExportScope['type'], string> = {
  all: 'Your whole inventory',
  losses: 'Items you’ve marked',
  selection: 'Chosen in Inventory',
  room: 'Room',
  category: 'Category',
};

function ScopeTile({ scope }: { scope: ExportScope }): ReactElement {
  if (scope.type === 'category') {
    return <CategoryTile category={scope.category} size="small" />;
  }
  return <IconTile icon={ICON_BY_SCOPE_TYPE[scope.type]} size="small" />;
}

type ScopeSheetProps = SheetVisibilityProps & {
  assets: readonly Asset[];
  value: ExportScope;
  onChange: (scope: ExportScope) => void;
};

export function ScopeSheet({ assets, value, ...sheetProps }: ScopeSheetProps): ReactElement {
  // A selection from Inventory stays available after the user has tried another scope.
  const [selectionScopes] = useState(value.type === 'selection' ? [value] : []);
  const scopes = useMemo(
    () => [...selectionScopes, ...listScopes(assets)],
    [selectionScopes, assets],
  );
  const options = scopes.map((scope) => ({
    value: scope,
    label: getScopeLabel(scope),
    description: DESCRIPTION_BY_SCOPE_TYPE[scope.type],
    leading: <ScopeTile scope={scope} />,
  }));
  const selectedScope = scopes.find(
    (scope) => scope.type === value.type && getScopeLabel(scope) === getScopeLabel(value),
  );
  return (
    <OptionSheet {...sheetProps} title="Items to include" options={options} value={selectedScope} />
  );
}
