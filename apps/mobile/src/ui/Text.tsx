import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { FONTS, useTheme } from './theme';

const VARIANTS = StyleSheet.create({
  title: { fontFamily: FONTS.display, fontSize: 36, lineHeight: 42 },
  heading: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 31 },
  strong: { fontFamily: FONTS.strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 18 },
  section: {
    fontFamily: FONTS.strong,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

type Variant = keyof typeof VARIANTS;

const HEADINGS: Variant[] = ['title', 'heading', 'section'];

interface Props extends TextProps {
  variant?: Variant;
  tone?: 'text' | 'quiet' | 'error' | 'live';
}

export function Text({ variant = 'body', tone, style, ...rest }: Props): ReactNode {
  const color =
    useTheme()[tone ?? (variant === 'small' || variant === 'section' ? 'quiet' : 'text')];
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      style={[VARIANTS[variant], { color, minWidth: 0, maxWidth: '100%' }, style]}
      {...rest}
    />
  );
}

export function ErrorText({ children }: { children?: string }): ReactNode {
  if (!children) return null;
  return (
    <Text role="alert" variant="small" tone="error">
      {children}
    </Text>
  );
}
