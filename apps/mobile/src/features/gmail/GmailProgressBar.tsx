import type { GmailImportProgress } from '@inventory/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Footnote, ProgressBar } from '../../components';

/** It has no wrapper, so it goes directly in a Card. */
export function GmailProgressBar({ progress }: { progress: GmailImportProgress }): ReactElement {
  const { processedMessageCount, totalMessageCount, isPaused } = progress;
  const fraction = totalMessageCount > 0 ? processedMessageCount / totalMessageCount : 0;
  return (
    <>
      <ProgressBar fraction={fraction} accessibilityLabel="Order emails read" />
      {isPaused && <Footnote icon={Clock}>Gmail is busy. We’ll carry on automatically.</Footnote>}
    </>
  );
}
