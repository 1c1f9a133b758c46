import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './notice';
import { useErrorRef } from './reveal-errors';
import { Caption, Text, useType } from './text';
import { useTextScale } from './text-scale';
import { radius, size, space, themedStyles, useColours } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="tight">
      <Text kind="label">{label}</Text>
      {children}
      {error ? <FieldError>{error}</FieldError> : hint && <Caption>{hint}</Caption>}
    </Column>
  );
}

export function FieldError({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <View ref={useErrorRef()} collapsable={false}>
      <Row gap="tight" role="alert">
        <Icon name="alert" colour="trouble" size="small" />
        <Caption colour="trouble">{children}</Caption>
      </Row>
    </View>
  );
}

export type InputProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  /** Marks it as wrong, for an error that is shown once for several fields. */
  invalid?: boolean;
};

export function TextField({ label, hint, error, ...input }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} invalid={Boolean(error)} {...input} />
    </Field>
  );
}

export function SearchField({ label, ...input }: { label: string } & InputProps) {
  const { t } = useTranslation();
  // A placeholder cannot wrap, so enlarged text gets a shorter one.
  const placeholder = useTextScale() > 1 ? t('actions.search') : label;
  return (
    <Input
      aria-label={label}
      placeholder={placeholder}
      inputMode="search"
      autoComplete="off"
      {...input}
    >
      <Icon name="search" colour="soft" />
    </Input>
  );
}

function Input({ invalid, children, onBlur, ...input }: InputProps) {
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {children}
      <TextInput
        autoCorrect={false}
        aria-invalid={invalid}
        placeholderTextColor={useColours().soft}
        style={[useType('input'), styles.input, input.multiline && styles.tall]}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
    </View>
  );
}

export const useFieldStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: size.button,
    paddingHorizontal: space.base,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.field,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.brand, boxShadow: `0 0 0 1px ${colours.brand}` },
  invalid: { borderColor: colours.trouble, boxShadow: `0 0 0 1px ${colours.trouble}` },
  tall: { minHeight: 130, paddingVertical: space.base, verticalAlign: 'top' },
  // The surrounding box shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
