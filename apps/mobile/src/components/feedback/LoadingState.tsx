import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../lists/ListGroup';
import { SkeletonRows } from './SkeletonRows';

type LoadingStateProps = { accessibilityLabel: string; rowCount?: number };

export function LoadingState({
  accessibilityLabel,
  rowCount = 6,
}: LoadingStateProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel} aria-busy>
      <ListGroup>
        <SkeletonRows rowCount={rowCount} />
      </ListGroup>
    </View>
  );
}
