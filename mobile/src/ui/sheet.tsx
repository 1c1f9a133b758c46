import { useSetAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column } from './layout';
import { aboveKeyboard } from './scrolling';
import { lastTapAtom, TapShield } from './tap-shield';
import { Heading } from './text';
import { radius, size, space, themedStyles } from './theme';
import { Toasts } from './toasts';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Content fixed above the scrolling part. With it, the sheet keeps a constant height. */
  pinned?: ReactNode;
  /** A long list below the children. Only the rows near the screen are drawn. */
  rows?: ReactElement[];
  /** Giving this closes the sheet. On iOS it is called once the sheet has gone. */
  onGone?: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, pinned, rows, onGone, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const shieldTap = useSetAtom(lastTapAtom);
  const native = Platform.OS === 'ios' && pinned !== undefined;

  const scrolling = { ...aboveKeyboard, automaticallyAdjustKeyboardInsets: native };
  const padding = [styles.content, { paddingBottom: bottom + space.gutter }];
  const panel = (
    <View style={[styles.panel, pinned !== undefined && styles.tall]}>
      <View style={styles.head}>
        <Column fill>
          <Heading kind="heading">{title}</Heading>
        </Column>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </View>
      {pinned && <View style={styles.pinned}>{pinned}</View>}
      {rows ? (
        <FlatList
          // A new search starts at the top.
          key={rows.length}
          {...scrolling}
          contentContainerStyle={padding}
          ListHeaderComponent={<>{children}</>}
          data={rows}
          renderItem={({ item }) => item}
          initialNumToRender={16}
          windowSize={5}
        />
      ) : (
        <ScrollView {...scrolling} contentContainerStyle={[padding, styles.spaced]}>
          {children}
        </ScrollView>
      )}
    </View>
  );

  // A sheet is a separate native window, so it needs its own toasts and tap shield.
  const overlays = (
    <>
      <Toasts overSheet />
      <TapShield />
    </>
  );

  return native ? (
    <Modal
      presentationStyle="pageSheet"
      animationType="slide"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      {panel}
      {overlays}
    </Modal>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!onGone}
      onDismiss={onGone}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.wide }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { pageX, pageY } }) => {
            shieldTap({ pageX, pageY });
            onClose();
          }}
        />
        {panel}
      </KeyboardAvoidingView>
      {overlays}
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    backgroundColor: colours.page,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  tall: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.close,
    paddingLeft: space.gutter,
  },
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.base },
  spaced: { gap: space.base },
  content: { paddingHorizontal: space.gutter },
}));
