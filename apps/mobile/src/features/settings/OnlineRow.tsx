import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../components';
import { useIsOffline } from '../../sync';

/** A ListRow whose action needs the server. Offline, it is disabled and says why. */
export function OnlineRow(rowProps: ComponentProps<typeof ListRow>): ReactElement {
  const isOffline = useIsOffline();
  if (isOffline) {
    return <ListRow {...rowProps} subtitle="Needs connection" isDisabled />;
  }
  return <ListRow {...rowProps} />;
}
