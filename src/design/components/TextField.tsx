import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { MOST_GROWTH, useCramped } from '../text-size';
import { themedStyles, useTheme } from '../theme';
import { RADIUS, SIZE, SPACE } from '../tokens';
import { IconButton } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { InputRow } from '../rows/InputRow';

/** A longer label leaves too little of a row to type in. */
const SHORT_LABEL = 20;

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  /** Draws it as a row of a group, edited in place. */
  row?: boolean;
  /** Left out of a row. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export type TextFieldHandle = TextInput;

/** Android shows letters for this keyboard of iOS's. Its phone pad has the digits, a dash and a slash. */
const onThisPlatform = (keyboard: TextInputProps['keyboardType']) =>
  keyboard === 'numbers-and-punctuation' && Platform.OS === 'android' ? 'phone-pad' : keyboard;

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, row, required, hint, error, fill, leading, trailing, onFocus, onBlur, ...input } =
    props;
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const stacked = useCramped() || !!input.multiline || !!hideLabel || label.length > SHORT_LABEL;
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
      ]}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...input}
      keyboardType={onThisPlatform(input.keyboardType)}
    />
  );
  if (row) {
    return (
      <InputRow
        label={hideLabel ? undefined : label}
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
  multiline: { minHeight: SIZE.input * 2, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
