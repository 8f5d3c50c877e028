import { area, curveMonotoneX } from 'd3-shape';
import { useId, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { useUnits } from '../../session/units';
import { formatDistance, formatHeight, METRES_PER_FOOT } from '../../ui/format';
import { FONTS, useTheme } from '../../ui/theme';

/** A flat drive should look flat, rather than have its noise stretched to the chart's height. */
const MIN_RANGE_M = 30;

/** The axis ends on round figures in either system. */
const AXIS_STEP_M = { metric: 10, imperial: 50 * METRES_PER_FOOT };

const CHART = { height: 128, top: 10, bottom: 106, left: 50, right: 6 };

function scaleOf(
  heights: number[],
  top: number,
  bottom: number,
  step = 1,
): { low: number; high: number; y(metres: number): number } {
  const low = Math.floor(Math.min(...heights) / step) * step;
  const high = Math.ceil(Math.max(low + MIN_RANGE_M, ...heights) / step) * step;
  return { low, high, y: (metres) => bottom - ((metres - low) / (high - low)) * (bottom - top) };
}

interface ProfileProps {
  heights: number[];
  x(index: number): number;
  y(metres: number): number;
  bottom: number;
}

function Profile({ heights, x, y, bottom }: ProfileProps): ReactNode {
  const [color, id] = [useTheme().accentText, useId().replace(/\W/g, '')];
  const shape = area<number>()
    .x((_, index) => x(index))
    .y0(bottom)
    .y1(y)
    .curve(curveMonotoneX);
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.45} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={shape(heights) ?? ''} fill={`url(#${id})`} />
      <Path d={shape.lineY1()(heights) ?? ''} fill="none" stroke={color} strokeWidth={2} />
    </>
  );
}

export function Sparkline({ heights }: { heights: number[] }): ReactNode {
  return (
    <Svg aria-hidden width={88} height={40}>
      <Profile
        heights={heights}
        x={(index) => (index * 88) / (heights.length - 1)}
        y={scaleOf(heights, 2, 38).y}
        bottom={40}
      />
    </Svg>
  );
}

interface Props {
  heights: number[];
  metres: number;
  /** The sample under the finger. */
  pointed?: number;
  onPoint(index: number): void;
}

export function ElevationChart({ heights, metres, pointed, onPoint }: Props): ReactNode {
  const [theme, units] = [useTheme(), useUnits()];
  const [width, setWidth] = useState(0);
  const { height, top, bottom, left, right } = CHART;
  const last = heights.length - 1;
  const { low, high, y } = scaleOf(heights, top, bottom, AXIS_STEP_M[units]);
  const x = (index: number): number => left + (index / last) * (width - left - right);
  const label = { fill: theme.quiet, fontFamily: FONTS.regular, fontSize: 12 };

  function point({ nativeEvent }: GestureResponderEvent): void {
    const share = (nativeEvent.locationX - left) / (width - left - right);
    onPoint(Math.round(Math.max(0, Math.min(1, share)) * last));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation chart, from ${formatHeight(Math.min(...heights), units)} to ${formatHeight(Math.max(...heights), units)}`}
      style={{ height, userSelect: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={point}
      onResponderMove={point}
    >
      {width > 0 && (
        <Svg width={width} height={height} pointerEvents="none">
          {[low, (low + high) / 2, high].map((level) => (
            <G key={level}>
              <Line x1={left} x2={x(last)} y1={y(level)} y2={y(level)} stroke={theme.line} />
              <Text {...label} y={y(level) + 4}>
                {formatHeight(level, units)}
              </Text>
            </G>
          ))}
          <Profile heights={heights} x={x} y={y} bottom={bottom} />
          <Text {...label} x={x(last)} y={height - 4} textAnchor="end">
            {formatDistance(metres, units)}
          </Text>
          <Text
            {...label}
            x={left}
            y={height - 4}
            fill={pointed === undefined ? theme.quiet : theme.text}
          >
            {pointed === undefined
              ? 'Start'
              : `${formatHeight(heights[pointed] ?? 0, units)} high at ${formatDistance((metres * pointed) / last, units)}`}
          </Text>
          {pointed !== undefined && (
            <Circle
              cx={x(pointed)}
              cy={y(heights[pointed] ?? 0)}
              r={6}
              fill={theme.me}
              stroke="#FFFFFF"
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
