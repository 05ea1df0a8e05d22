import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../config/theme';
import type { DisplayedImage } from '../../services/imageSources';
import { ZoomablePhoto } from './ZoomablePhoto';

type AlbumPagerProps = { uploads: DisplayedImage[]; initialIndex: number };

export function AlbumPager({ uploads, initialIndex }: AlbumPagerProps) {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<DisplayedImage>>(null);
  const [height, setHeight] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const lastIndex = uploads.length - 1;
  const pageIndex = clamp(scrolledIndex, 0, lastIndex);

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={uploads}
        initialScrollIndex={Math.min(initialIndex, lastIndex)}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>
            <ZoomablePhoto image={item} label={`Photo ${index + 1} of ${uploads.length}`} />
          </View>
        )}
        style={styles.pages}
      />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          disabled={pageIndex === 0}
          onPress={() => listRef.current?.scrollToIndex({ index: pageIndex - 1 })}
        />
        <AppText variant="label" aria-live="polite">
          {pageIndex + 1} of {uploads.length}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next photo"
          disabled={pageIndex === lastIndex}
          onPress={() => listRef.current?.scrollToIndex({ index: pageIndex + 1 })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.md,
  },
});
