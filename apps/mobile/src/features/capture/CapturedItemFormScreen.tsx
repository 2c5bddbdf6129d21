import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation';
import { AddAssetForm } from '../assetForm/AddAssetForm';
import { createItemDraft } from './itemDraft';

/** Saving returns to the camera and retains the room, so that a whole room is quick to record. */
export function CapturedItemFormScreen({
  route,
  navigation,
}: RootScreenProps<'CapturedItemForm'>): ReactElement {
  const { capture, progress } = route.params;
  return (
    <AddAssetForm
      draft={{ ...createItemDraft(capture.response), room: progress.room, photos: [capture.file] }}
      capture={capture}
      onSaved={({ room }) =>
        navigation.popTo('Capture', { addedCount: progress.addedCount + 1, room })
      }
    />
  );
}
