import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES_BY_CATEGORY } from '../../../core/api/generated/constants';
import type { SizeCategory } from '../../../core/api/generated/types';
import { GUTTER } from '../../../ui/tokens';
import { SizeButton } from '../../catalogue/components/SizeGrid';

const VISIBLE_COUNT = 5;
const GAP = 8;
const MIN_WIDTH = 48;
const MIN_WIDTH_WITH_DETAIL = 68;

interface SizeScrollerProps {
  sizeCategory: SizeCategory;
  value: number | null;
  onChange(sizeUS: number): void;
  /** A second line under each size, such as "6 pairs". */
  getDetail?(sizeUS: number): string;
}

/** One scrolling row of every size, which opens with `value` in the middle. */
export function SizeScroller({
  sizeCategory,
  value,
  onChange,
  getDetail,
}: SizeScrollerProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const sizes: readonly number[] = SIZES_BY_CATEGORY[sizeCategory];
  const [initialIndex] = useState(() => sizes.findIndex(size => size === value));
  const stride = Math.max(
    (width - 2 * GUTTER + GAP) / VISIBLE_COUNT,
    (getDetail ? MIN_WIDTH_WITH_DETAIL : MIN_WIDTH) * fontScale + GAP,
  );
  const buttonWidth = stride - GAP;
  const initialOffset = Math.max(0, GUTTER + initialIndex * stride - (width - buttonWidth) / 2);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label="Size"
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: initialOffset, animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {sizes.map(sizeUS => (
        <View key={sizeUS} style={{ width: buttonWidth }}>
          <SizeButton
            sizeUS={sizeUS}
            sizeCategory={sizeCategory}
            isSelected={sizeUS === value}
            detail={getDetail?.(sizeUS)}
            onPress={onChange}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GUTTER },
  content: { gap: GAP, paddingHorizontal: GUTTER },
});
