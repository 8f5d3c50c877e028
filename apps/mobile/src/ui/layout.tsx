import { createContext, use, type ReactNode } from 'react';
import {
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { DRIVING_TOUCH, GUTTER, RADIUS, useTheme } from './theme';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ style, ...rest }: StackProps): ReactNode {
  return <Column style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...rest} />;
}

export function Card({ raised, style, ...rest }: StackProps & { raised?: boolean }): ReactNode {
  const backgroundColor = useTheme()[raised ? 'raised' : 'surface'];
  return (
    <Column
      style={[{ backgroundColor, borderRadius: RADIUS, padding: GUTTER - 2 }, style]}
      {...rest}
    />
  );
}

/** The label of a row or a card: its own words name it, so that what is seen is what is said. */
export const READ_CONTENT = '';

/** Under it, dialogs included, whatever can be tapped is large enough for a driver's glance. */
export const WhileDriving = createContext(false);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Required, so that nothing can be tapped that a screen reader cannot name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  children?: ReactNode;
}

export function Touchable({
  label,
  style,
  pressedStyle,
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  const driving = use(WhileDriving);
  // On the web the space bar presses only buttons, though a keyboard's user expects it of choices.
  const choosesBySpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || disabled) return;
    event.preventDefault();
    rest.onPress?.(event as never);
  };
  return (
    <Pressable
      role="button"
      aria-label={label || undefined}
      disabled={disabled}
      onKeyDown={rest.role === 'checkbox' || rest.role === 'radio' ? choosesBySpace : undefined}
      style={({ pressed }) => [
        driving && { justifyContent: 'center' },
        style,
        driving && { minWidth: DRIVING_TOUCH, minHeight: DRIVING_TOUCH },
        pressed && pressedStyle,
        (pressed || disabled) && { opacity: 0.6 },
      ]}
      {...rest}
    />
  );
}
