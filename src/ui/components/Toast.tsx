import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../createRequiredContext';
import { createThemedStyles } from '../theme';
import { GUTTER, radii } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS = { success: 2500, danger: 5000 };
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          role="status"
          entering={FadeIn.duration(150)}
          style={[styles.toast, styles[toast.tone], { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Icon
            name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
            size={18}
            colour="inverseText"
          />
          <Text variant="captionStrong" colour="inverseText" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colours => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  success: { backgroundColor: colours.text },
  danger: { backgroundColor: colours.danger },
  message: { flex: 1 },
}));
