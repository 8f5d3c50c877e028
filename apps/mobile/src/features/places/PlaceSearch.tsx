import type { LatLng } from '@car-meet-map/contract/geometry';
import { fromPosition } from '@car-meet-map/contract/paths';
import { MAX_PLACE_QUERY, searchPlaces } from '@car-meet-map/contract/places';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRead } from '../../session/queries';
import { describeError } from '../../session/writes';
import { Field } from '../../ui/Field';
import { PinIcon, SearchIcon } from '../../ui/icons';
import { Card, Column, Touchable } from '../../ui/layout';
import { ErrorText, Text } from '../../ui/Text';
import { TOUCH, useTheme } from '../../ui/theme';

const TYPING_PAUSE_MS = 150;

interface Props {
  label: string;
  /** Results are nearest to here first. */
  near: LatLng;
  onChoose(place: LatLng & { label: string }): void;
}

export function PlaceSearch({ label, near, onChoose }: Props): ReactNode {
  const { control, reset } = useForm({ defaultValues: { text: '' } });
  const typed = useWatch({ control, name: 'text' }).trim();
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  // A kilometre is close enough to sort by, and says less about where I am.
  const query = { q, lat: Number(near.lat.toFixed(2)), lng: Number(near.lng.toFixed(2)) };
  const { data, error } = useRead(
    searchPlaces,
    { query },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const { quiet } = useTheme();

  return (
    <Column gap={6}>
      <Field
        control={control}
        name="text"
        label={label}
        placeholder={label}
        icon={SearchIcon}
        maxLength={MAX_PLACE_QUERY}
        autoCorrect={false}
      />
      {typed !== '' && q !== '' && (error || data) && (
        <Card gap={0} style={{ paddingVertical: error || !data?.results.length ? 12 : 2 }}>
          {error && <ErrorText>{`${describeError(error)} You can still tap the map.`}</ErrorText>}
          {!error && data?.results.length === 0 && (
            <Text tone="quiet">No place found. Try fewer words, or tap the map.</Text>
          )}
          {data?.results.map((place) => (
            <Touchable
              key={`${place.label} ${place.center.join()}`}
              label={place.label}
              style={{ flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH }}
              onPress={() => {
                onChoose({ ...fromPosition(place.center), label: place.label });
                reset();
              }}
            >
              <PinIcon color={quiet} size={18} />
              <Text style={{ flex: 1 }}>{place.label}</Text>
            </Touchable>
          ))}
        </Card>
      )}
    </Column>
  );
}
