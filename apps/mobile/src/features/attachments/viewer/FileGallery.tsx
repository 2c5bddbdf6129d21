import type { Attachment } from '@inventory/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { useRootNavigation } from '../../../navigation';
import type { NewFile } from '../../../uploads';
import { GalleryPage } from './GalleryPage';

const PAGE_GAP = 24;
const MAX_ZOOM_SCALE = 4;
/** The current page and its two neighbors. */
const MOUNTED_PAGE_COUNT = 3;

type FileGalleryProps = {
  files: readonly (Attachment | NewFile)[];
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
};

/** A pinch or a double tap zooms, a sideways swipe turns the page, and a downward one goes back. */
export function FileGallery({ files, ...galleryProps }: FileGalleryProps): ReactElement {
  const navigation = useRootNavigation();
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View style={styles.gallery} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <Gallery
        {...galleryProps}
        data={[...files]}
        renderItem={(file) => <GalleryPage file={file} containerSize={layout ?? windowSize} />}
        gap={PAGE_GAP}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={MOUNTED_PAGE_COUNT}
        onSwipe={(direction) => direction === 'down' && navigation.goBack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ gallery: { flex: 1 } });
