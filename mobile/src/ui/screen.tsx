import { Stack, useFocusEffect } from 'expo-router';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { useSetAtom } from 'jotai';
import { use, useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from './pull-to-refresh';
import { AddError, useRevealErrors } from './reveal-errors';
import { aboveKeyboard } from './scrolling';
import { MaxTextScale, Title } from './text';
import { size, space, themedStyles } from './theme';
import { footerHeightAtom } from './toasts';
import { AfterPress } from './touchable';

interface FrameProps {
  /** A full-width header above the content, which scrolls with it. */
  top?: ReactNode;
  /** Set if `top` is a `Hero`, so that the status bar gets the same colour. */
  hero?: boolean;
  /** The main action. It stays at the bottom, clear of the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Set if the child is a list that does its own scrolling. */
  fixed?: boolean;
  children?: ReactNode;
}

const inHeader = (action: ReactNode) => <MaxTextScale value={1}>{action}</MaxTextScale>;

/** A screen of the stack. With a `title` it has the platform's own header. */
export function Screen({
  title,
  action,
  ...frame
}: FrameProps & { title?: string; action?: ReactNode }) {
  return (
    <>
      <Stack.Screen
        options={{
          title,
          headerShown: title !== undefined,
          headerRight: action ? () => inHeader(action) : undefined,
        }}
      />
      <Frame {...frame} />
    </>
  );
}

/** The layout of a tab. It needs no bottom inset, because the tab bar is below it. */
export const TabScreen = (frame: FrameProps) => <Frame {...frame} aboveTabs />;

export function TabTitle({ children, actions }: { children: string; actions?: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.tabTitle, { marginTop: top + space.gutter }]}>
      <View style={styles.tabTitleText}>
        <Title>{children}</Title>
      </View>
      <View style={styles.tabActions}>{actions}</View>
    </View>
  );
}

export function Frame({
  top,
  hero,
  footer,
  onRefresh,
  fixed,
  children,
  aboveTabs = false,
}: FrameProps & { aboveTabs?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = aboveTabs ? 0 : insets.bottom;
  const pull = usePullToRefresh(onRefresh);
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const { scroller, viewport, contentTop, reveal, addError } = useRevealErrors();
  const measureFooter = useKeepToastsAboveFooter(Boolean(footer), aboveTabs);
  const content = (
    <>
      {top}
      <View style={[styles.content, fixed && styles.fixed]}>
        {pull.spinner}
        {children}
      </View>
    </>
  );
  return (
    // The keyboard covers the home indicator, so the bottom inset is subtracted.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottomInset}
      style={styles.page}
    >
      {fixed ? (
        content
      ) : (
        <View ref={viewport} collapsable={false} style={styles.fill}>
          <ScrollView
            ref={scroller}
            tabIndex={0}
            {...aboveKeyboard}
            contentContainerStyle={styles.grow}
            {...pull.props}
          >
            <View ref={contentTop} collapsable={false} />
            <AddError value={addError}>{content}</AddError>
          </ScrollView>
        </View>
      )}
      {/* Without a header, this keeps the content from scrolling through the status bar. */}
      {top && <View style={[styles.statusBar, hero && styles.onHero, { height: insets.top }]} />}
      {footer && (
        <View style={styles.footer} onLayout={measureFooter}>
          <AfterPress value={reveal}>{footer}</AfterPress>
        </View>
      )}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

const TAB_BAR_HEIGHT = 64;

/** Returns the footer's `onLayout`. A footer grows with the text size, and no toast may cover it. */
function useKeepToastsAboveFooter(hasFooter: boolean, aboveTabs: boolean) {
  const [measured, setMeasured] = useState(0);
  const setFooterHeight = useSetAtom(footerHeightAtom);
  const height = (hasFooter ? measured : 0) + (aboveTabs ? TAB_BAR_HEIGHT : 0);
  useFocusEffect(useCallback(() => setFooterHeight(height), [height, setFooterHeight]));
  return ({ nativeEvent }: LayoutChangeEvent) => setMeasured(nativeEvent.layout.height);
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  statusBar: { position: 'absolute', top: 0, width: '100%', backgroundColor: colours.page },
  onHero: { backgroundColor: colours.hero },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.base,
    paddingHorizontal: space.gutter,
    paddingTop: space.close,
    paddingBottom: space.gutter,
  },
  fixed: { flex: 1, paddingBottom: 0 },
  footer: {
    gap: space.close,
    paddingHorizontal: space.gutter,
    paddingTop: space.close,
    paddingBottom: space.base,
  },
  tabTitleText: { flexGrow: 1, flexShrink: 1 },
  tabActions: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
  tabTitle: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
  },
}));
