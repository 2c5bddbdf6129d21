import type { ReactElement, ReactNode } from 'react';
import { Button, NavigationHeader, Screen } from '../../components';

type PasswordFormLayoutProps = { isSaving: boolean; onSave: () => void; children: ReactNode };

export function PasswordFormLayout({
  isSaving,
  onSave,
  children,
}: PasswordFormLayoutProps): ReactElement {
  return (
    <Screen
      header={<NavigationHeader />}
      footer={<Button label="Save password" isLoading={isSaving} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}
