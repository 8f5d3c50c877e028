import type { LatLng } from '@car-meet-map/contract/geometry';
import { fromPosition, spaceEvenly } from '@car-meet-map/contract/paths';
import { ELEVATION_SAMPLES, type Plan } from '@car-meet-map/contract/routes';
import { useMemo, useState, type ReactNode } from 'react';
import { useUnits } from '../../session/units';
import { formatDistance, formatDuration, formatHeight } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ElevationChart } from './ElevationChart';

interface Pointer {
  index?: number;
  /** On the path, for the map's dot. */
  place?: LatLng;
  onPoint(index: number): void;
}

/** Joins the chart to the map. */
export function useChartPointer(path: Plan['path'] | null | undefined): Pointer {
  const [index, onPoint] = useState<number>();
  const places = useMemo(
    () => path && spaceEvenly(path.coordinates.map(fromPosition), ELEVATION_SAMPLES),
    [path],
  );
  return { index, onPoint, place: index === undefined ? undefined : places?.[index] };
}

export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column gap={0} accessible aria-label={`${label}: ${value}`} style={{ flexGrow: 1 }}>
      <Text variant="heading" role="none" style={{ fontSize: 23, lineHeight: 28 }}>
        {value}
      </Text>
      <Text variant="small">{label}</Text>
    </Column>
  );
}

interface Props {
  plan: Omit<Plan, 'turns'>;
  pointer: Pointer;
  /** One more figure. */
  children?: ReactNode;
}

export function PlanSummary({ plan, pointer, children }: Props): ReactNode {
  const { distance_m, duration_s, climb_m, elevation_m } = plan;
  const units = useUnits();
  return (
    <Column>
      <Row style={{ flexWrap: 'wrap' }}>
        <Figure label="Distance" value={formatDistance(distance_m, units)} />
        <Figure label="Drive" value={formatDuration(duration_s)} />
        {climb_m !== null && <Figure label="Climb" value={formatHeight(climb_m, units)} />}
        {children}
      </Row>
      {elevation_m ? (
        <Card style={{ paddingBottom: 8 }}>
          <ElevationChart
            heights={elevation_m}
            metres={distance_m}
            pointed={pointer.index}
            onPoint={pointer.onPoint}
          />
        </Card>
      ) : (
        <Text variant="small">There is no elevation data for these roads.</Text>
      )}
    </Column>
  );
}
