import { useEffect, useState, type ReactElement } from 'react';
import { NavigationHeader } from '../../../components';
import type { RootScreenProps } from '../../../navigation';
import { useAttachments } from '../../../sync';
import { PhotoBackdrop } from '../../camera/PhotoBackdrop';
import { DeleteAttachmentButton } from './DeleteAttachmentButton';
import { FileGallery } from './FileGallery';
import { ViewerFooter } from './ViewerFooter';

const TITLE_BY_KIND = { photo: 'Photo', receipt: 'Receipt' };

export function AttachmentViewerScreen({
  route: { params },
  navigation,
}: RootScreenProps<'AttachmentViewer'>): ReactElement {
  const { data: attachments = [], status } = useAttachments(params.parentId);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const initialIndex = attachments.findIndex(({ fileId }) => fileId === params.fileId);
  const index = Math.max(Math.min(selectedIndex ?? initialIndex, attachments.length - 1), 0);
  const attachment = attachments[index];
  const isEmpty = status !== 'pending' && !attachment;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  const position = attachments.length > 1 ? ` ${index + 1} of ${attachments.length}` : '';
  return (
    <PhotoBackdrop>
      {attachment && (
        <>
          <NavigationHeader
            title={TITLE_BY_KIND[attachment.kind] + position}
            leading="close"
            isOnHero
            trailing={<DeleteAttachmentButton attachment={attachment} />}
          />
          <FileGallery
            // The gallery does not adjust its position when a page is added or removed.
            key={attachments.length}
            files={attachments}
            initialIndex={index}
            onIndexChange={setSelectedIndex}
          />
          <ViewerFooter attachment={attachment} />
        </>
      )}
    </PhotoBackdrop>
  );
}
