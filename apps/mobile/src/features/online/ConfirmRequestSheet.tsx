import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { ConfirmSheet, showToast } from '../../components';
import { RequestErrorBanner } from './RequestErrorBanner';

type ConfirmRequestSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isLoading' | 'onConfirm'
> & {
  sendRequest: () => Promise<void>;
  successMessage?: string;
};

/** A ConfirmSheet that closes when `sendRequest` resolves, and shows its error when it rejects. */
export function ConfirmRequestSheet({
  sendRequest,
  successMessage,
  onClose,
  children,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactElement {
  const request = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => {
      onClose();
      if (successMessage !== undefined) {
        showToast(successMessage);
      }
    },
  });

  // A request that was sent cannot be cancelled, so the sheet stays open to show its outcome.
  function handleClose(): void {
    if (!request.isPending) {
      request.reset();
      onClose();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={request.isPending}
      onConfirm={() => request.mutate()}
      onClose={handleClose}
    >
      {children}
      {request.error && <RequestErrorBanner error={request.error} />}
    </ConfirmSheet>
  );
}
