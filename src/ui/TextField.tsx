import { useId, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  TextInput,
  View,
  type FocusEvent,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { getSelectOnFocusProps, useAnnouncement } from './focus';
import { memoWithStableHandlers } from './memoWithStableHandlers';
import { Text, textStyles } from './Text';
import { makeStyles, radius, space, useColors } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Shown inside the card, and the field's accessible name. */
  label: string;
  error?: string;
  hint?: string;
  /** Beside the text: a badge or an icon button. */
  trailing?: ReactNode;
  /** Inside the card, below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput | null>;
}

export const TextField = memoWithStableHandlers(function TextField({
  label,
  error,
  hint,
  trailing,
  children,
  style,
  ref,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...field
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const described = {
    'aria-invalid': !!error,
    'aria-describedby': error || hint ? noteId : undefined,
  };
  // No dependency list: in a browser, a change of `multiline` replaces the input element.
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current);

  function handleFocus(event: FocusEvent): void {
    setFocused(true);
    onFocus?.(event);
  }

  return (
    <View style={[styles.card, focused && styles.focused, !!error && styles.invalid, style]}>
      <View style={styles.line}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => input.current?.focus()}
          style={styles.entry}
        >
          <Text aria-hidden variant="label" color={focused ? 'accent' : 'muted'}>
            {label}
          </Text>
          <TextInput
            aria-label={label}
            // A browser would otherwise keep what is typed in its own, unsealed, form history.
            autoComplete="off"
            placeholderTextColor={colors.muted}
            // iOS keeps the caret above the keyboard only in a field that does not scroll by itself.
            scrollEnabled={!field.multiline}
            {...described}
            {...field}
            ref={input}
            onFocus={handleFocus}
            {...(selectTextOnFocus && getSelectOnFocusProps(handleFocus))}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[textStyles.value, styles.input, field.multiline && styles.multiline]}
          />
        </Pressable>
        {trailing}
      </View>
      {!!(error || hint) && (
        <View id={noteId} style={styles.note}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <Text variant="label" color="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
});

/** Stands beside the control that it is about, and is announced as it appears. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" weight="semibold" color="expired">
      {message}
    </Text>
  );
}

const BORDER = 2;

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: BORDER,
    borderColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.expired },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: BORDER },
  entry: { flex: 1, paddingHorizontal: space.l - BORDER, paddingVertical: space.s, cursor: 'auto' },
  input: { minHeight: 26, width: '100%', padding: 0, color: colors.text },
  multiline: { minHeight: 72, paddingTop: 2, textAlignVertical: 'top' },
  note: { paddingHorizontal: space.l - BORDER, paddingBottom: space.s },
}));
