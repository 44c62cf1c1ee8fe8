import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createRequiredContext } from '../createRequiredContext';
import { createThemedStyles } from '../theme';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToastTone = 'success' | 'danger';

interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toast {
  message: string;
  tone: ToastTone;
  action?: ToastAction;
}

type ShowToast = (message: string, tone?: ToastTone, action?: ToastAction) => void;

const DURATIONS_MS = { success: 2500, danger: 5000, withAction: 8000 };

const [ShowToastContext, useToast] = createRequiredContext<ShowToast>('ShowToastContext');
const CurrentToastContext = createContext<Toast | null>(null);

export { useToast };

/** Holds the toast above navigation, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success', action) => {
    function runAction(): void {
      setToast(null);
      action?.onPress();
    }
    setToast({ message, tone, action: action && { label: action.label, onPress: runAction } });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = DURATIONS_MS[toast.action ? 'withAction' : toast.tone];
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast over its parent, `bottomOffset` points above the parent's lower edge. */
export function ToastView({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  if (!toast) {
    return null;
  }
  const { message, tone, action } = toast;
  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(150)}
      style={[styles.overlay, !action && styles.inert, { bottom: bottomOffset }]}
    >
      <View style={[styles.toast, styles[tone]]}>
        <Icon
          name={tone === 'success' ? 'check-circle' : 'alert-circle'}
          size={18}
          colour="inverseText"
        />
        <Text variant="captionStrong" colour="inverseText" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" colour="inverseText" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colours => ({
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    marginBottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radii.sheet,
    boxShadow: `0 8px 20px -8px ${colours.scrim}`,
  },
  inert: { pointerEvents: 'none' },
  success: { backgroundColor: colours.text },
  danger: { backgroundColor: colours.danger },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
