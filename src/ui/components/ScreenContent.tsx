import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  Fragment,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  StatusBar,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StatusBarStyle,
} from 'react-native';
import { createRequiredContext } from '../createRequiredContext';
import { ToastView } from './Toast';

const [FooterHeightContext, useSetFooterHeight] =
  createRequiredContext<(height: number) => void>('FooterHeightContext');

/** Returns the `onLayout` handler of a screen's footer, which keeps toasts above that footer. */
export function useFooterLayoutHandler(): (event: LayoutChangeEvent) => void {
  const setFooterHeight = useSetFooterHeight();
  useEffect(() => () => setFooterHeight(0), [setFooterHeight]);
  return event => setFooterHeight(event.nativeEvent.layout.height);
}

/** Screens stay mounted when they are hidden, so this renders its children in the focused one only. */
function FocusGate({ children }: PropsWithChildren): ReactElement | null {
  return useIsFocused() ? <>{children}</> : null;
}

/** The area between a screen's header and the tab bar or keyboard, with its status bar and toast. */
export function ScreenContent({
  barStyle,
  children,
}: PropsWithChildren<{ barStyle: StatusBarStyle }>): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  // The error boundary renders a screen outside any navigator, where it is always on top.
  const Gate = useContext(NavigationContext) ? FocusGate : Fragment;
  return (
    <View style={styles.content}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      <Gate>
        <StatusBar barStyle={barStyle} />
        <ToastView bottomOffset={footerHeight} />
      </Gate>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
