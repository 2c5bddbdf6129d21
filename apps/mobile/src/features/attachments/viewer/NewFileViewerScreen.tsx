import type { ReactElement } from 'react';
import { NavigationHeader } from '../../../components';
import type { RootScreenProps } from '../../../navigation';
import { PhotoBackdrop } from '../../camera/PhotoBackdrop';
import { FileGallery } from './FileGallery';

export function NewFileViewerScreen({ route }: RootScreenProps<'NewFileViewer'>): ReactElement {
  return (
    <PhotoBackdrop>
      <NavigationHeader leading="close" isOnHero />
      <FileGallery files={[route.params.file]} />
    </PhotoBackdrop>
  );
}
