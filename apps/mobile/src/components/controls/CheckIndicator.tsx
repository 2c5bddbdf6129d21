import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../icons/Icon';

/** Draws the state of the radio button or checkbox that contains it. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  if (isChecked) {
    return <Icon icon={CircleCheck} size={23} color="primary" />;
  }
  return <Icon icon={Circle} size={23} color="outlineStrong" strokeWidth={1.5} />;
}
