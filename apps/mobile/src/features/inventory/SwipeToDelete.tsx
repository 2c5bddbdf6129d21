import { useRecyclingState } from '@shopify/flash-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, PressableOpacity, Text } from '../../components';
import { createThemedStyles } from '../../theme';

/** Shared by the rows of a list, so that opening one row closes the previous one. */
export type OpenSwipeableRef = RefObject<SwipeableMethods | null>;

type SwipeToDeleteProps = {
  /** FlashList reuses a row for another item. A new key closes the row without animation. */
  recyclingKey: string;
  isEnabled: boolean;
  isFirst: boolean;
  isLast: boolean;
  openSwipeableRef: OpenSwipeableRef;
  onDelete: () => void;
  children: ReactNode;
};

/** The button is hidden from screen readers, so `children` must offer an accessibility action. */
export function SwipeToDelete({
  recyclingKey,
  isEnabled,
  isFirst,
  isLast,
  openSwipeableRef,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The button mounts on the first drag, so that scrolling and searching do not render it.
  const [hasBeenDragged, setHasBeenDragged] = useRecyclingState(false, [recyclingKey]);

  useLayoutEffect(() => swipeableRef.current?.reset(), [recyclingKey, isEnabled]);

  const handleDragStart = useCallback(() => {
    setHasBeenDragged(true);
    if (openSwipeableRef.current !== swipeableRef.current) {
      openSwipeableRef.current?.close();
    }
    openSwipeableRef.current = swipeableRef.current;
  }, [openSwipeableRef, setHasBeenDragged]);

  function handleDeletePress(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleDragStart}
      containerStyle={[styles.container, isFirst && styles.first, isLast && styles.last]}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          {hasBeenDragged && (
            <PressableOpacity onPress={handleDeletePress} style={styles.button}>
              <Icon icon={Trash2} color="onNegative" />
              <Text variant="label" color="onNegative">
                Delete
              </Text>
            </PressableOpacity>
          )}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  container: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  action: { width: 88, backgroundColor: colors.negative },
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
}));
