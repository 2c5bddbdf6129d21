import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

/** Renders a covered screen in the background, so that it does not delay the visible one. */
export function DeferredWhileUnfocused({ children }: { children: ReactNode }): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return useIsFocused() ? children : deferredChildren;
}
