import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useEnlarged } from './text-scale';
import { radius, space, tones, useColours, type Tone } from './theme';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  children: string;
  mainAction?: ButtonProps;
  action?: ButtonProps;
  /** Links that come between the main action and `action`. */
  moreActions?: ButtonProps[];
}

export function Notice({
  tone = 'notice',
  icon,
  title,
  children,
  mainAction,
  action,
  moreActions = [],
}: NoticeProps) {
  const links = action ? [...moreActions, action] : moreActions;
  const { ground, ink } = tones[tone];
  const trouble = tone === 'trouble';
  const enlarged = useEnlarged();
  useAnnouncement(trouble ? children : undefined);
  return (
    <View
      role={trouble ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useColours()[ground] }]}
    >
      {!enlarged && <Icon name={icon ?? (trouble ? 'alert' : 'info')} colour={ink} />}
      <View style={styles.words}>
        {title && <Text kind="strong">{title}</Text>}
        <Text>{children}</Text>
        {(mainAction ?? links[0]) && (
          <View style={[styles.actions, mainAction || enlarged ? styles.spaced : styles.tucked]}>
            {mainAction && <Button {...mainAction} />}
            {links.map((link) => (
              <Button key={link.label} kind="link" {...link} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** Makes a phone's screen reader announce a message. Browsers do so for the `alert` role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.close,
    padding: space.base,
    borderRadius: radius.button,
  },
  words: { flex: 1, gap: space.hair, marginTop: -1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.base },
  spaced: { marginTop: space.close },
  tucked: { marginBottom: -space.close },
});
