import { listRoutes } from '@car-meet-map/contract/routes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useReadAll } from '../../session/queries';
import { Chip, ChipGroup, TypeChecks } from '../../ui/Chip';
import type { MeetForm } from './meet-form';

interface Props {
  form: MeetForm;
}

export function AudienceChoice({ form: { control } }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: 'is_private' }).field;
  return (
    <ChipGroup
      role="radiogroup"
      label="Who can find it"
      hint={value ? 'Only those who enter its 6-character code.' : undefined}
    >
      <Chip role="radio" label="Public" selected={!value} onPress={() => onChange(false)} />
      <Chip role="radio" label="Private" selected={!!value} onPress={() => onChange(true)} />
    </ChipGroup>
  );
}

export function TypesChoice({ form: { control } }: Props): ReactNode {
  const { value = [], onChange } = useController({ control, name: 'types' }).field;
  return (
    <ChipGroup
      role="group"
      label="Vehicles"
      hint={value.length === 0 ? 'With none chosen, all are welcome.' : undefined}
    >
      <TypeChecks chosen={value} onChange={onChange} />
    </ChipGroup>
  );
}

export function RouteChoice({ form: { control } }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: 'route_id' }).field;
  const routes = useReadAll(listRoutes, { query: { scope: 'mine' } }).data ?? [];
  if (routes.length === 0) return null;
  const hint =
    routes.find(({ id }) => id === value)?.visibility === 'friends'
      ? 'This route is for friends only. Until the meet is over, anyone who answers it or enters its code will see the route too.'
      : undefined;
  return (
    <ChipGroup role="radiogroup" label="Route" hint={hint}>
      <Chip role="radio" label="No route" selected={!value} onPress={() => onChange(null)} />
      {routes.map(({ id, title }) => (
        <Chip
          key={id}
          role="radio"
          label={title}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
}
