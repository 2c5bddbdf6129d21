import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

/** A line as thick as the dividers between list rows. */
export function Divider(): ReactElement {
  return <PaperDivider bold />;
}
