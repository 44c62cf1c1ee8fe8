import {
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { createThemedStyles } from '../theme';
import { GUTTER, radii } from '../tokens';
import { Text } from './Text';

/** The library reports a close before the native modal is gone, and iOS dismisses a picker with it. */
const MODAL_DISMISSAL_MS = 80;

export interface SheetController<Value = void> {
  /** The argument of the last `openSheet` call. It stays set while the sheet animates out. */
  value: Value | undefined;
  /** Stable across renders, so a memoised list cell can take it as a prop. */
  openSheet(value: Value): void;
  /** Resolves after dismissal. Await it before opening a picker, another sheet or a screen. */
  closeSheet(): Promise<void>;
  sheetRef: RefObject<ActionSheetRef | null>;
  handleClosed(): void;
}

export function useSheet<Value = void>(): SheetController<Value> {
  const sheetRef = useRef<ActionSheetRef>(null);
  const dismissalCallbacks = useRef<(() => void)[]>([]);
  const [value, setValue] = useState<Value>();

  const actions = useMemo<Omit<SheetController<Value>, 'value'>>(
    () => ({
      sheetRef,
      openSheet(nextValue) {
        setValue(nextValue);
        sheetRef.current?.show();
      },
      async closeSheet() {
        if (sheetRef.current?.isOpen()) {
          sheetRef.current.hide();
          await new Promise<void>(resolve => dismissalCallbacks.current.push(resolve));
        }
      },
      handleClosed() {
        dismissalCallbacks.current
          .splice(0)
          .forEach(callback => setTimeout(callback, MODAL_DISMISSAL_MS));
      },
    }),
    [],
  );
  return { value, ...actions };
}

export interface SheetProps {
  controller: Pick<SheetController, 'sheetRef' | 'handleClosed' | 'closeSheet'>;
  title?: string;
  /** Actions pinned under the scrolling content. */
  footer?: ReactNode;
  onClose?(): void;
}

/** A bottom sheet. Its children mount when it opens, so their state starts fresh each time. */
export function Sheet({
  controller,
  title,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const styles = useStyles();
  return (
    <ActionSheet
      ref={controller.sheetRef}
      onClose={() => {
        controller.handleClosed();
        onClose?.();
      }}
      gestureEnabled
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.45}
      backdropProps={{ role: 'button', 'aria-label': 'Close sheet' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {title !== undefined && (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        )}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colours => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.background,
  },
  handle: { width: 38, height: 4, marginTop: 10, backgroundColor: colours.border },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: { gap: 16, padding: GUTTER, paddingTop: 12 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
