import type { Attachment } from '@inventory/core';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Badge, IconButton, useLayoutWidth } from '../../components';
import { createThemedStyles } from '../../theme';
import { PhotoPage } from './PhotoPage';

const SCROLL_EVENT_INTERVAL_MS = 16;

type PhotoPagerProps = { photos: readonly Attachment[]; onAddPress: () => void };

export function PhotoPager({ photos, onAddPress }: PhotoPagerProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth();
  const scrollViewRef = useRef<ScrollView>(null);
  const previousCountRef = useRef(photos.length);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const currentIndex = Math.min(scrolledIndex, photos.length - 1);

  function scrollToAddedPhoto(): void {
    if (photos.length > previousCountRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
    previousCountRef.current = photos.length;
  }

  return (
    <View style={styles.pager} onLayout={onLayout}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        onContentSizeChange={scrollToAddedPhoto}
      >
        {photos.map((photo, index) => (
          <PhotoPage
            key={photo.id}
            photo={photo}
            label={`Photo ${index + 1} of ${photos.length}`}
            width={width}
            isCurrent={index === currentIndex}
          />
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View aria-hidden style={styles.position}>
          <Badge label={`${currentIndex + 1} of ${photos.length}`} />
        </View>
      )}
      <View style={styles.addButton}>
        <IconButton icon={Camera} accessibilityLabel="Add a photo" onPress={onAddPress} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  pager: { borderRadius: radius.card, overflow: 'hidden' },
  position: { position: 'absolute', bottom: spacing.md, left: spacing.md, pointerEvents: 'none' },
  addButton: { position: 'absolute', bottom: spacing.md, right: spacing.md },
}));
