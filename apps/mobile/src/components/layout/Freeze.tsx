import { memo, type ReactNode } from 'react';

/** Ignores new `children` while `isFrozen` is true. Their own state and context still update. */
export const Freeze = memo<{ isFrozen: boolean; children: ReactNode }>(
  ({ children }) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);
