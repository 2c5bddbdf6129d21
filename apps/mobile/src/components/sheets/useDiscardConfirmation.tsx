import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';

type DiscardConfirmation = {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call it after a successful save, before navigating away. */
  allowNavigation: () => void;
};

/** Asks before any navigation removes the current screen while `isDirty` is true. */
export function useDiscardConfirmation(isDirty: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const isNavigationAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isNavigationAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    discardSheet: (
      <DiscardSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
    allowNavigation: () => {
      isNavigationAllowedRef.current = true;
    },
  };
}
