import type { LatLng } from '@car-meet-map/contract/geometry';
import { fromPosition } from '@car-meet-map/contract/paths';
import { searchPlaces } from '@car-meet-map/contract/places';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useMe, useRead } from '../../session/queries';
import { describeError } from '../../session/writes';
import { PinIcon } from '../../ui/icons';
import { Card, Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SearchField, useSearch } from '../../ui/SearchField';
import { ErrorText, Text } from '../../ui/Text';
import { roughly } from '../map/nearby';

interface Props {
  label: string;
  /** Results are nearest to here first. */
  near: LatLng;
  onChoose(place: LatLng & { label: string }): void;
}

export function PlaceSearch({ label, near, onChoose }: Props): ReactNode {
  const search = useSearch();
  const { q } = search;
  const { data, error } = useRead(
    searchPlaces,
    { query: { q, ...roughly(near, useMe().zones) } },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );

  return (
    <Column gap={6}>
      <SearchField label={label} search={search} />
      {q !== '' && (error || data) && (
        <Card gap={0} style={{ paddingVertical: error || !data?.results.length ? 12 : 2 }}>
          {error && <ErrorText>{`${describeError(error)} You can still tap the map.`}</ErrorText>}
          {!error && data?.results.length === 0 && (
            <Text tone="quiet">No place found. Try fewer words, or tap the map.</Text>
          )}
          {data?.results.map((place) => (
            <ListRow
              key={`${place.label} ${place.center.join()}`}
              icon={PinIcon}
              title={place.label}
              onPress={() => {
                onChoose({ ...fromPosition(place.center), label: place.label });
                search.clear();
              }}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
