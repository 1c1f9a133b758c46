import { Stack } from 'expo-router';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { usePullToRefresh } from './pull-to-refresh';
import { MostTextScale, Title } from './text';
import { size, space, themedStyles } from './theme';

interface FrameProps {
  /** Edge to edge, above the content, and scrolling with it. */
  top?: ReactNode;
  /** For a `top` that is the brand's panel. */
  hero?: boolean;
  /** The main action. It stays at the bottom, clear of the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** For a child that scrolls by itself. */
  fixed?: boolean;
  children?: ReactNode;
}

const inHeader = (action: ReactNode) => <MostTextScale value={1}>{action}</MostTextScale>;

/** A screen of the stack. With a `title` it has the platform's own header. */
export function Screen({
  title,
  action,
  ...frame
}: FrameProps & { title?: string; action?: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <Stack.Screen
        options={{
          title,
          headerShown: title !== undefined,
          headerRight: action ? () => inHeader(action) : undefined,
        }}
      />
      <Frame {...frame} bottomInset={bottom} />
    </>
  );
}

/** A screen above the tab bar, which keeps it clear of the home bar. */
export const TabScreen = (frame: FrameProps) => <Frame {...frame} bottomInset={0} />;

export function TabTitle({ children, actions }: { children: string; actions?: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[useStyles().tabTitle, { marginTop: top + space.gutter }]}>
      <Column fill>
        <Title>{children}</Title>
      </Column>
      {actions}
    </View>
  );
}

function Frame({
  top,
  hero,
  footer,
  onRefresh,
  fixed,
  children,
  bottomInset,
}: FrameProps & { bottomInset: number }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const headerHeight = use(HeaderHeightContext) ?? 0;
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
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottomInset}
      style={styles.page}
    >
      {fixed ? (
        content
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
          {...pull.props}
        >
          {content}
        </ScrollView>
      )}
      {/* Without a header, this keeps the content from scrolling through the status bar. */}
      {top && <View style={[styles.statusBar, hero && styles.onHero, { height: insets.top }]} />}
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  statusBar: { position: 'absolute', top: 0, width: '100%', backgroundColor: colours.page },
  onHero: { backgroundColor: colours.hero },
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
  tabTitle: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
  },
}));
