import { meetInput, type Meet } from '@car-meet-map/contract/meets';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { string, type InferType } from 'yup';

/** The place is chosen apart from these, and the server checks the times against its own clock. */
const details = meetInput
  .pick(['title', 'description', 'types', 'is_private', 'route_id', 'ends_at'])
  .shape({ starts_at: string() });

type Details = InferType<typeof details>;
export type MeetForm = UseFormReturn<Details, unknown, Details>;

export function useMeetForm(meet?: Meet): MeetForm {
  const { title = '', description = '', types = [], is_private = false, route } = meet ?? {};
  const untouched = { starts_at: undefined, ends_at: undefined };
  return useForm<Details, unknown, Details>({
    resolver: yupResolver(details) as never,
    defaultValues: { title, description, types, is_private, route_id: route?.id, ...untouched },
  });
}
