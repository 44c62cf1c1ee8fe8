import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createThemedStyles, useIsDarkTheme } from '../theme';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenContent, useFooterLayoutHandler } from './ScreenContent';
import { Text } from './Text';

const TAB_BODY_PADDING = 14;

interface ScreenProps {
  title?: string;
  onBack?(): void;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Draws the header in the image tile colour, above a full-width picture. */
  hasTileHeader?: boolean;
  /** False on a screen that shows no saved data, such as sign-in. */
  hasOfflineBanner?: boolean;
}

/** A stack screen: header, offline banner, safe areas and keyboard avoidance. */
export function Screen({
  title,
  onBack,
  actions,
  hasTileHeader,
  hasOfflineBanner = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDarkHeader = useIsDarkTheme() && !hasTileHeader;

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[{ paddingTop: insets.top }, hasTileHeader && styles.tileHeader]}>
          {(title !== undefined || onBack) && (
            <Row style={styles.stackHeader}>
              <View style={styles.headerSide}>
                {onBack && (
                  <IconButton
                    icon="chevron-left"
                    iconSize={32}
                    label="Back"
                    variant={hasTileHeader ? 'onTile' : 'plain'}
                    onPress={onBack}
                  />
                )}
              </View>
              <Text
                role={title ? 'heading' : undefined}
                variant="navigation"
                colour={hasTileHeader ? 'onTile' : 'text'}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                style={styles.fill}
              >
                {title}
              </Text>
              <Row justify="flex-end" style={styles.headerSide}>
                {actions}
              </Row>
            </Row>
          )}
          {hasOfflineBanner && <OfflineBanner style={styles.stackBanner} />}
        </View>
        <ScreenContent barStyle={isDarkHeader ? 'light-content' : 'dark-content'}>
          {children}
        </ScreenContent>
      </KeyboardAvoidingView>
    </View>
  );
}

interface TabScreenProps {
  title: string;
  leading?: ReactNode;
  /** Icon buttons of the `header` or `accent` variant. */
  actions?: ReactNode;
}

/** A top-level screen: a black header over a rounded body. */
export function TabScreen({
  title,
  leading,
  actions,
  children,
}: PropsWithChildren<TabScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Row gap={8} style={[styles.tabHeader, { paddingTop: insets.top + 10 }]}>
        {leading}
        <Text
          role="heading"
          variant="title"
          colour="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {title}
        </Text>
        <Row gap={8} style={styles.tabActions}>
          {actions}
        </Row>
      </Row>
      <View style={styles.tabBody}>
        <OfflineBanner style={styles.tabBanner} />
        <ScreenContent barStyle="light-content">{children}</ScreenContent>
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScrollBodyProps extends Pick<ScrollViewProps, 'onScroll'> {
  gap?: number;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** Scrolling content inside the gutter. */
export function ScrollBody({
  gap = 16,
  onRefresh,
  onScroll,
  ref,
  children,
}: PropsWithChildren<ScrollBodyProps>): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      onScroll={onScroll}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.fill}
      contentContainerStyle={[styles.scrollContent, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

/** Controls pinned above a list, inside the gutter. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

/** The screen's main actions, pinned under the scrolling content. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const handleLayout = useFooterLayoutHandler();
  return (
    <View onLayout={handleLayout} style={styles.footer}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colours.background },
  tileHeader: { backgroundColor: colours.tile },
  stackHeader: { minHeight: 52, paddingHorizontal: 6 },
  headerSide: { minWidth: MIN_TOUCH_SIZE },
  tabHeader: {
    paddingHorizontal: GUTTER,
    paddingBottom: radii.body + 12,
    backgroundColor: colours.header,
  },
  tabActions: { minHeight: MIN_TOUCH_SIZE },
  tabBody: {
    flex: 1,
    marginTop: -radii.body,
    paddingTop: TAB_BODY_PADDING,
    borderTopLeftRadius: radii.body,
    borderTopRightRadius: radii.body,
    backgroundColor: colours.background,
  },
  stackBanner: { marginBottom: 10 },
  tabBanner: {
    marginTop: -TAB_BODY_PADDING,
    marginBottom: 12,
    borderTopLeftRadius: radii.body,
    borderTopRightRadius: radii.body,
  },
  scrollContent: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 24 },
  toolbar: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 12 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
