import { VEHICLE_TYPES, type VehicleType } from '@car-meet-map/contract/vehicles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Touchable } from './layout';
import { Text } from './Text';
import { themedStyles, TOUCH, useTheme } from './theme';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  selected: boolean;
  dot?: string;
  onPress(): void;
}

export function Chip({ label, role, selected, dot, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap={7} style={[styles.chip, selected && styles.selected]}>
        {dot && <Dot color={dot} size={9} />}
        <Text variant="label" style={[styles.text, selected && styles.selectedText]}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface TypeChecksProps {
  chosen: VehicleType[];
  onChange(chosen: VehicleType[]): void;
}

/** A chip for each vehicle type, of which any number can be chosen. */
export function TypeChecks({ chosen, onChange }: TypeChecksProps): ReactNode {
  const colors = useTheme().types;
  return VEHICLE_TYPES.map((type) => (
    <Chip
      key={type}
      role="checkbox"
      label={type}
      dot={colors[type]}
      selected={chosen.includes(type)}
      onPress={() =>
        onChange(
          chosen.includes(type) ? chosen.filter((other) => other !== type) : [...chosen, type],
        )
      }
    />
  ));
}

interface GroupProps {
  role: 'radiogroup' | 'group';
  label: string;
  hint?: string;
  children: ReactNode;
}

/** Wraps with no gap between lines, since each chip's touch target is taller than it looks. */
export function ChipRow({ role, label, children }: Omit<GroupProps, 'hint'>): ReactNode {
  return (
    <Row role={role} aria-label={label} gap={0} style={{ flexWrap: 'wrap', columnGap: 8 }}>
      {children}
    </Row>
  );
}

export function ChipGroup({ role, label, hint, children }: GroupProps): ReactNode {
  return (
    <Column gap={4}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <ChipRow role={role} label={label}>
        {children}
      </ChipRow>
      {hint && <Text variant="small">{hint}</Text>}
    </Column>
  );
}

export function Dot({ color, size }: { color: string; size: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor: color }} />;
}

export function Tag({ text, color }: { text: string; color: string }): ReactNode {
  return (
    <View style={[useStyles().tag, { backgroundColor: `${color}1F` }]}>
      <Text variant="label" style={{ color, fontSize: 13 }}>
        {text}
      </Text>
    </View>
  );
}

export function TypeTag({ type }: { type: VehicleType }): ReactNode {
  return <Tag text={type} color={useTheme().types[type]} />;
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: TOUCH,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  selected: { backgroundColor: theme.text, borderColor: theme.text },
  text: { fontSize: 15, flexShrink: 1 },
  selectedText: { color: theme.background },
  tag: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 7 },
}));
