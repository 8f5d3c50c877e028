import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Touchable, type TouchableProps } from './layout';
import { Text } from './Text';
import { RADIUS, TOUCH, useTheme, type Theme } from './theme';

/** A screen has one `primary` button. */
type Kind = 'primary' | 'secondary' | 'plain' | 'danger';

interface Props extends Omit<TouchableProps, 'children'> {
  kind?: Kind;
  icon?: Icon;
  busy?: boolean;
  compact?: boolean;
  /** Shown in place of a label that says more than fits. */
  text?: string;
}

function colorsOf(theme: Theme, kind: Kind): [background: string, content: string] {
  if (kind === 'primary') return [theme.accent, theme.onAccent];
  if (kind === 'secondary') return [theme.line, theme.text];
  return ['transparent', kind === 'danger' ? theme.error : theme.text];
}

export function Button(props: Props): ReactNode {
  const { kind = 'secondary', icon: Icon, busy, compact, text, disabled, style, ...rest } = props;
  const [backgroundColor, color] = colorsOf(useTheme(), kind);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={color} /> : Icon && <Icon color={color} size={19} />}
      <Text variant="strong" style={[styles.text, { color }]}>
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  plain?: boolean;
}

export function IconButton({ icon: Icon, plain, style, ...rest }: IconButtonProps): ReactNode {
  const theme = useTheme();
  const disc = { backgroundColor: theme.raised, borderColor: theme.line, borderWidth: 1 };
  return (
    <Touchable style={[styles.round, !plain && disc, style]} {...rest}>
      <Icon color={plain ? theme.quiet : theme.text} size={21} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 18,
    borderRadius: RADIUS,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: 16 },
  text: { fontSize: 16, flexShrink: 1 },
  round: { ...centred, width: TOUCH, height: TOUCH, borderRadius: 99 },
});
