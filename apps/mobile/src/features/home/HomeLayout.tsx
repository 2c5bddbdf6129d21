import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../components';
import { useSyncNow } from '../../sync';
import { StatusBanners } from '../sync/StatusBanners';

type HomeLayoutProps = { hero: ReactElement; children: ReactNode };

export function HomeLayout({ hero, children }: HomeLayoutProps): ReactElement {
  const syncNow = useSyncNow();
  return (
    <Screen hero={hero} onRefresh={syncNow}>
      <StatusBanners />
      {children}
    </Screen>
  );
}
