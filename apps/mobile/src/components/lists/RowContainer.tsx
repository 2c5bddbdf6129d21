import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableSurface, type PressableSurfaceProps } from '../buttons/PressableSurface';

type RowContainerProps = Omit<PressableSurfaceProps, 'onPress'> & { onPress?: () => void };

/** A control when `onPress` is set, and plain content otherwise. */
export function RowContainer({ onPress, ...props }: RowContainerProps): ReactElement {
  if (!onPress) {
    return <View style={props.style}>{props.children}</View>;
  }
  return <PressableSurface {...props} onPress={onPress} />;
}
