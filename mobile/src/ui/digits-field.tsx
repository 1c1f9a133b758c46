import { cleanNumber } from '@family/core';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Text } from './text';

const FOCUS_DELAY_MS = 80;

interface DigitsFieldProps extends FieldProps {
  /** True for a PIN, which is masked. A one-time code is visible, and can be autofilled. */
  secret?: boolean;
  length?: number;
  busy?: boolean;
  /** Keeps the complete code in the field, as when sending it failed. */
  kept?: boolean;
  onEdit?: () => void;
  /** Called when the last digit is typed. The field clears once it is no longer `busy`. */
  onComplete: (digits: string) => void;
}

/** One box per digit, drawn over one real input so paste, autofill and screen readers work. */
export function DigitsField({
  length = 6,
  secret,
  busy,
  kept,
  onEdit,
  onComplete,
  ...field
}: DigitsFieldProps) {
  const boxes = useFieldStyles();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState('');
  const digits = typed.length === length && !busy && !kept ? '' : typed;

  // Focus later: on Android, `autoFocus` fires before a sheet opens, and shows no keyboard.
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function change(text: string) {
    if (busy) return;
    const next = cleanNumber(text).replace(/\D/g, '').slice(0, length);
    setTyped(next);
    onEdit?.();
    if (next.length === length) onComplete(next);
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={[styles.boxes, busy && styles.busy]}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[boxes.box, styles.box, focused && index === digits.length && boxes.focused]}
            >
              <Text kind="title">{secret && digits[index] ? '•' : digits[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={input}
          aria-label={field.label}
          value={digits}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          secureTextEntry={secret}
          autoComplete={secret ? 'off' : 'one-time-code'}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: { flex: 1, justifyContent: 'center', minHeight: 58, paddingHorizontal: 0 },
  busy: { opacity: 0.5 },
  // iOS gives no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
