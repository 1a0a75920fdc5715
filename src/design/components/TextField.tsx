import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { MOST_GROWTH } from '../text-size';
import { themedStyles, useTheme } from '../theme';
import { RADIUS, SIZE, SPACE } from '../tokens';
import { IconButton } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { InputRow } from '../rows/InputRow';

const CHARACTER_WIDTH = 8.5;
/** In characters: the least room that is worth typing in, and what a trailing button takes. */
const TYPING_ROOM = 11;
const BUTTON_ROOM = 4;
/** The gutters, a row's insets and the gap after its label. */
const ROW_MARGINS = 2 * (SPACE.lg + SIZE.rowInset) + SPACE.md;

/** A row's label moves above text that would not fit beside it. Longer text would not fit a line of its own. */
function useRoom({ label, hideLabel, multiline, secureTextEntry, value = '', trailing }: TextFieldProps) {
  const { width, fontScale } = useWindowDimensions();
  const character = CHARACTER_WIDTH * Math.min(fontScale, MOST_GROWTH);
  const room = (Math.min(width, SIZE.form) - ROW_MARGINS) / character - (trailing ? BUTTON_ROOM : 0);
  return {
    stacked: !!multiline || !!hideLabel || label.length + Math.max(value.length, TYPING_ROOM) > room,
    clipped: !multiline && !secureTextEntry && value.length > room,
  };
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  /** Draws it as a row of a group, edited in place. */
  row?: boolean;
  /** For text to be compared letter by letter. It wraps, so that all of it shows. */
  large?: boolean;
  /** Left out of a row. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export type TextFieldHandle = TextInput;

/** Android shows letters for this keyboard of iOS's. Its phone pad has the digits, a dash and a slash. */
const onThisPlatform = (keyboard: TextInputProps['keyboardType']) =>
  keyboard === 'numbers-and-punctuation' && Platform.OS === 'android' ? 'phone-pad' : keyboard;

export function TextField({ ref, large, ...props }: TextFieldProps) {
  const { label, hideLabel, row, required, hint, error, fill, leading, trailing, onFocus, onBlur, ...input } =
    props;
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const { stacked, clipped } = useRoom({ ...props, multiline: large || props.multiline });
  const field = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => field.current, []);
  const control = (
    <TextInput
      aria-label={label}
      aria-required={required}
      aria-invalid={!!error}
      accessibilityHint={error ?? hint}
      // A keyboard that learns or a browser that remembers would offer one client's details to the next.
      autoComplete="off"
      autoCorrect={false}
      // Long text grows the field, so that the screen is the one thing that scrolls.
      scrollEnabled={false}
      maxFontSizeMultiplier={MOST_GROWTH}
      placeholderTextColor={theme.secondaryText}
      style={[
        styles.input,
        input.multiline && styles.multiline,
        row && styles.inRow,
        row && !stacked && styles.beside,
        large && styles.large,
      ]}
      {...(large && { multiline: true, enterKeyHint: 'done', submitBehavior: 'blurAndSubmit' })}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...input}
      // A row has no box to show that it can be typed in.
      placeholder={input.placeholder ?? (row ? (required ? 'Required' : 'Optional') : undefined)}
      ref={field}
      keyboardType={onThisPlatform(input.keyboardType)}
    />
  );
  if (row) {
    return (
      <InputRow
        onLabelPress={() => field.current?.focus()}
        label={hideLabel ? undefined : label}
        inFull={clipped && !focused ? input.value : undefined}
        {...{ required, hint, error, stacked, focused, trailing }}
      >
        {control}
      </InputRow>
    );
  }
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      required={required}
      hint={hint}
      error={error}
      fill={fill}
    >
      <View
        style={[
          styles.box,
          input.role === 'searchbox' && styles.search,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        {control}
        {trailing}
      </View>
    </FieldFrame>
  );
}

export function SearchField({
  trailing,
  ...props
}: TextFieldProps & { value: string; onChangeText(text: string): void }) {
  return (
    <TextField
      hideLabel
      role="searchbox"
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" size={18} />}
      trailing={
        <>
          {!!props.value && (
            <IconButton
              label="Clear search"
              icon="close-circle"
              ink="secondary"
              onPress={() => props.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: theme.controlBorder,
    backgroundColor: theme.dark ? theme.input : theme.card,
  },
  search: { borderColor: theme.border, boxShadow: theme.shadows.card },
  focused: { borderColor: theme.tones.accent.fill, boxShadow: `0 0 0 1px ${theme.tones.accent.fill}` },
  invalid: { borderColor: theme.tones.danger.fill, backgroundColor: theme.tones.danger.tint },
  leading: { marginLeft: SPACE.md, marginRight: -SPACE.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.input - 2,
    paddingHorizontal: SPACE.md,
    // Below 16, a phone's browser zooms in on focus.
    fontSize: 16,
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inRow: { minHeight: SIZE.target, paddingHorizontal: 0 },
  beside: { textAlign: 'right' },
  large: {
    paddingVertical: SPACE.sm,
    fontSize: 22,
    fontWeight: '600',
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  multiline: { minHeight: SIZE.input * 2, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
