import { cleanLine, cleanParagraphs, visibleLength } from '@car-meet-map/contract/text';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import type { Icon } from './icons';
import { Column, Row } from './layout';
import { ErrorText, Text } from './Text';
import { FONTS, RADIUS, themedStyles, useTheme } from './theme';

/** For names and codes, which a keyboard should not improve. */
export const VERBATIM: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Stands in for the label, which is then only read aloud. */
  icon?: Icon;
  /** Leaves the label to the placeholder, and to screen readers. */
  bare?: boolean;
  /** For several lines: how many show at first. */
  lines?: number;
  hint?: string;
  /** Shows a counter. Typing on is allowed, so that nothing is cut off unseen. */
  limit?: number;
  /** A button at the end of the field. */
  accessory?: ReactNode;
}

export function Field<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const {
    control,
    name,
    label,
    icon: Icon,
    bare,
    lines,
    hint,
    limit,
    accessory,
    style,
    ...input
  } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const [theme, styles] = [useTheme(), useStyles()];
  const text = String(value ?? '');
  const length = limit ? visibleLength((lines ? cleanParagraphs : cleanLine)(text)) : 0;

  return (
    <Column gap={6}>
      {!Icon && !bare && (
        <Row style={styles.caption}>
          <Text variant="label" tone="quiet">
            {label}
          </Text>
          {limit && (
            <Text
              variant="small"
              tone={length > limit ? 'error' : 'quiet'}
            >{`${length}/${limit}`}</Text>
          )}
        </Row>
      )}
      <Row gap={0} style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {Icon && <Icon color={theme.quiet} size={20} style={styles.icon} />}
        <TextInput
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={theme.quiet}
          multiline={lines !== undefined}
          style={[
            styles.input,
            lines !== undefined && [styles.lines, { minHeight: 24 * (lines + 1) }],
            style,
          ]}
          {...input}
        />
        {accessory}
      </Row>
      {error ? <ErrorText>{error.message}</ErrorText> : hint && <Text variant="small">{hint}</Text>}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  caption: { justifyContent: 'space-between' },
  box: {
    backgroundColor: theme.surface,
    borderColor: theme.line,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingRight: 3,
  },
  focused: { borderColor: theme.accentText },
  invalid: { borderColor: theme.error },
  icon: { marginLeft: 14 },
  lines: { paddingVertical: 12, textAlignVertical: 'top' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    color: theme.text,
    fontFamily: FONTS.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

const submitters = new WeakMap<object, () => void>();

/** The form's submit action as of its last render, if it has one. */
export function submitterOf({ control }: { control: object }): (() => void) | undefined {
  return submitters.get(control);
}

/** For a button or the keyboard's return key: checks the form, and sends it if it is valid. */
export function submitter<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (valid: Output) => void,
): () => void {
  const submit = (): void => void form.handleSubmit(send)();
  submitters.set(form.control, submit);
  return submit;
}
