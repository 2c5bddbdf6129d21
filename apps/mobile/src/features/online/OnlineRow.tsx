import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../components';
import { useIsOffline } from '../../sync';

/** A ListRow whose action needs the server. Offline, it is not a control and says why. */
export function OnlineRow(rowProps: ComponentProps<typeof ListRow>): ReactElement {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <ListRow
        icon={rowProps.icon}
        iconTone="neutral"
        title={rowProps.title}
        titleColor="textSecondary"
        subtitle="Needs connection"
      />
    );
  }
  return <ListRow {...rowProps} />;
}
