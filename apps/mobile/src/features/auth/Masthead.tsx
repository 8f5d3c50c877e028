import type { VehicleType } from '@car-meet-map/contract/vehicles';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const STREETS =
  'M4 40 354 12M30 176 96 4M250 176 206 4M4 104 150 122 354 84M300 4 330 176M150 122 140 176';
const ROUTE = 'M14 150C70 150 70 70 130 70S200 138 250 124 290 48 340 44';
const DRIVERS: [VehicleType, number, number][] = [
  ['Euro', 60, 126],
  ['JDM', 134, 70],
  ['EV', 236, 126],
  ['Muscle', 304, 57],
];

export function Masthead(): ReactNode {
  const theme = useTheme();
  return (
    <Column gap={4}>
      <Svg
        aria-hidden
        width="100%"
        height={180}
        viewBox="0 0 358 180"
        fill="none"
        strokeLinecap="round"
      >
        <Path d={STREETS} stroke={theme.line} strokeWidth={2} />
        <Path d={ROUTE} stroke={theme.accent} strokeWidth={6} />
        {DRIVERS.map(([type, cx, cy]) => (
          <G key={type}>
            <Circle
              cx={cx}
              cy={cy}
              r={16}
              fill={theme.surface}
              stroke={theme.types[type]}
              strokeWidth={3}
            />
            <Circle cx={cx} cy={cy} r={5} fill={theme.types[type]} />
          </G>
        ))}
      </Svg>
      <Text variant="title" style={{ fontSize: 46, lineHeight: 52, marginTop: 16 }}>
        Car Meet Map
      </Text>
      <Text tone="quiet">See who's out tonight. You're on the map only when you choose to be.</Text>
    </Column>
  );
}
