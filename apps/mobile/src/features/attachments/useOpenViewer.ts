import type { Attachment } from '@inventory/core';
import { useRootNavigation } from '../../navigation';

export function useOpenViewer(): (attachment: Attachment) => void {
  const navigation = useRootNavigation();
  return ({ parentId, fileId }) => navigation.navigate('AttachmentViewer', { parentId, fileId });
}
