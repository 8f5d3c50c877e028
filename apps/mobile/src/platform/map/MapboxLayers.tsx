import Mapbox from '@rnmapbox/maps';
import { memo, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, G, Image, Rect, Text } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  BASELINE_DROP,
  drawingsOf,
  MARKER_LAYOUT,
  markerCollection,
  MARKERS,
  topMarkerId,
} from './marker-layer';
import { PATH, PATH_LAYOUT, PATH_PAINT, pathCollection } from './path-layer';
import type { Drawing, MapViewProps, Shape } from './types';

/** Mapbox's React components spell `icon-image` as `iconImage`. */
function camelCased(style: object): object {
  const entries = Object.entries(style).map(([name, value]) => [
    name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return Object.fromEntries(entries);
}

const MARKER_STYLE = camelCased(MARKER_LAYOUT);
const PATH_STYLE = camelCased({ ...PATH_LAYOUT, ...PATH_PAINT });

export const PathSource = memo(function PathSource({
  path,
  detour,
}: Pick<MapViewProps, 'path' | 'detour'>): ReactNode {
  return (
    <Mapbox.ShapeSource id={PATH} shape={pathCollection(path, detour)}>
      <Mapbox.LineLayer id={PATH} style={PATH_STYLE} />
    </Mapbox.ShapeSource>
  );
});

type Props = Pick<MapViewProps, 'markers' | 'onMarkerPress'>;

export function MarkerSource({ markers, onMarkerPress }: Props): ReactNode {
  return (
    <Mapbox.ShapeSource
      id={MARKERS}
      shape={markerCollection(useStore(markers))}
      onPress={({ features }) => {
        const id = topMarkerId(features);
        if (id) onMarkerPress?.(id);
      }}
    >
      <Mapbox.SymbolLayer id={MARKERS} style={MARKER_STYLE} />
    </Mapbox.ShapeSource>
  );
}

/** Renders only when a picture is added or dropped, not when a marker moves. */
export function MarkerImages({ markers }: Pick<Props, 'markers'>): ReactNode {
  const drawings = useStore(markers, useShallow(drawingsOf));
  return Array.from(drawings, ([name, drawing]) => (
    <MarkerImage key={name} name={name} drawing={drawing} />
  ));
}

const MarkerImage = memo(function MarkerImage(props: {
  name: string;
  drawing: Drawing;
}): ReactNode {
  const { size, height = size, shapes } = props.drawing;
  const snapshot = useRef<ComponentRef<typeof Mapbox.Image>>(null);
  return (
    <Mapbox.Images>
      <Mapbox.Image name={props.name} ref={snapshot}>
        <View collapsable={false} style={{ width: size, height }}>
          <Svg width={size} height={height}>
            {shapes.map((shape, index) => (
              <G
                key={index}
                transform={`translate(${size / 2 + (shape.x ?? 0)} ${height / 2 + (shape.y ?? 0)})`}
              >
                <SvgShape shape={shape} onPhotoLoaded={() => snapshot.current?.refresh()} />
              </G>
            ))}
          </Svg>
        </View>
      </Mapbox.Image>
    </Mapbox.Images>
  );
});

const centred = (width: number, height: number): Record<string, number> => ({
  x: -width / 2,
  y: -height / 2,
  width,
  height,
});

function SvgShape({ shape, onPhotoLoaded }: { shape: Shape; onPhotoLoaded(): void }): ReactNode {
  if (shape.kind === 'pill') {
    const { width, height, fill, opacity } = shape;
    return <Rect {...centred(width, height)} rx={height / 2} fill={fill} opacity={opacity} />;
  }
  if (shape.kind === 'text') {
    const { text, size, font, fill } = shape;
    return (
      <Text
        y={size * BASELINE_DROP}
        textAnchor="middle"
        fontSize={size}
        fontFamily={font}
        fill={fill}
      >
        {text}
      </Text>
    );
  }
  return (
    <>
      <ClipPath id="round">
        <Circle r={shape.size / 2} />
      </ClipPath>
      <Image
        {...centred(shape.size, shape.size)}
        href={{ uri: shape.url }}
        clipPath="url(#round)"
        onLoad={onPhotoLoaded}
      />
    </>
  );
}
