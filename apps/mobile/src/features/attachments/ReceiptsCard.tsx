import type { Attachment } from '@inventory/core';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, TILE_SHAPES, useSheet } from '../../components';
import { useAttachments } from '../../sync';
import { createThemedStyles } from '../../theme';
import { AddAttachmentSheet } from './AddAttachmentSheet';
import { FileThumbnail } from './FileThumbnail';
import { useOpenViewer } from './useOpenViewer';
import { useUploadStatus } from './useUploadStatus';

function ReceiptRow({ receipt, title }: { receipt: Attachment; title: string }): ReactElement {
  const styles = useStyles();
  const openViewer = useOpenViewer();
  const uploadStatus = useUploadStatus(receipt);
  const description = receipt.contentType === 'image/jpeg' ? 'Tap to view full screen' : 'PDF';
  return (
    <ListRow
      leading={<FileThumbnail file={receipt} style={styles.thumbnail} />}
      title={title}
      subtitle={uploadStatus?.label ?? description}
      onPress={() => openViewer(receipt)}
    />
  );
}

export function ReceiptsCard({ purchaseId }: { purchaseId: string }): ReactElement {
  const receipts = useAttachments(purchaseId).data ?? [];
  const sheet = useSheet();
  const hasReceipts = receipts.length > 0;
  return (
    <ListGroup>
      {receipts.map((receipt, index) => (
        <ReceiptRow
          key={receipt.id}
          receipt={receipt}
          title={receipts.length > 1 ? `Receipt ${index + 1}` : 'Receipt'}
        />
      ))}
      <ListRow
        icon={hasReceipts ? Plus : ReceiptText}
        title={hasReceipts ? 'Add another receipt' : 'Add a receipt'}
        titleColor="primary"
        subtitle={hasReceipts ? undefined : 'A photo or a PDF'}
        accessory="none"
        isLarge
        onPress={sheet.open}
      />
      <AddAttachmentSheet {...sheet.props} kind="receipt" parentId={purchaseId} />
    </ListGroup>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  thumbnail: {
    width: TILE_SHAPES.medium.width,
    height: 56,
    marginVertical: 10,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
