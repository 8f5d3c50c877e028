import { getMe } from '@car-meet-map/contract/users';
import {
  addVehicle,
  listVehicles,
  updateVehicle,
  VEHICLE_TYPES,
  vehicleInput,
  type Vehicle,
  type VehicleInput,
} from '@car-meet-map/contract/vehicles';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useWrite, type Failure } from '../../session/writes';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field, submitter } from '../../ui/Field';
import { Column, Row } from '../../ui/layout';
import { ErrorText } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** What a change to the garage makes out of date. */
export const GARAGE = [listVehicles, getMe];

/** As typed: the year is text, and the modifications are one to a line. */
type Draft = Record<keyof VehicleInput, string>;
type Form = UseFormReturn<Draft, unknown, VehicleInput>;

const checkVehicle = yupResolver(vehicleInput) as unknown as Resolver<
  object,
  unknown,
  VehicleInput
>;

const resolver: Resolver<Draft, unknown, VehicleInput> = async (draft, context, options) => {
  const mods = draft.mods.split(/[\r\n]+/).filter((line) => line.trim());
  const result = await checkVehicle({ ...draft, mods }, context, options as never);
  // One field stands for the whole list, so it shows the error of any line.
  const { mods: faults } = result.errors as { mods?: unknown };
  if (Array.isArray(faults)) Object.assign(result.errors, { mods: faults.find(Boolean) });
  return result;
};

interface VehicleForm {
  form: Form;
  submit(): void;
  busy: boolean;
  failure?: Failure;
}

/** Edits a vehicle, or adds one when given none. */
export function useVehicleForm(
  vehicle: Vehicle | undefined,
  onSaved: (saved: Vehicle) => void,
): VehicleForm {
  const { year = '', make = '', model = '', type = '', mods = [] } = vehicle ?? {};
  const defaultValues = { year: String(year), make, model, type, mods: mods.join('\n') };
  const form = useForm({ resolver, defaultValues });
  const options = { form, refreshes: GARAGE, onDone: onSaved };
  const [adding, updating] = [useWrite(addVehicle, options), useWrite(updateVehicle, options)];
  const submit = submitter(form, (body) =>
    vehicle ? updating.send({ params: { vehicleId: vehicle.id }, body }) : adding.send({ body }),
  );
  const { busy, failure } = vehicle ? updating : adding;
  return { form, submit, busy, failure };
}

export function VehicleFields({ form: { control } }: { form: Form }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'type' });
  const { types } = useTheme();
  return (
    <>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column style={{ width: 112 }}>
          <Field
            control={control}
            name="year"
            label="Year"
            placeholder="1999"
            inputMode="numeric"
          />
        </Column>
        <Column grow>
          <Field
            control={control}
            name="make"
            label="Make"
            placeholder="Nissan"
            autoCorrect={false}
          />
        </Column>
      </Row>
      <Field
        control={control}
        name="model"
        label="Model"
        placeholder="Skyline GT-R"
        autoCorrect={false}
      />
      <Column gap={4}>
        <ChipGroup role="radiogroup" label="Type">
          {VEHICLE_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={type}
              dot={types[type]}
              selected={field.value === type}
              onPress={() => field.onChange(type)}
            />
          ))}
        </ChipGroup>
        <ErrorText>{fieldState.error?.message}</ErrorText>
      </Column>
      <Field
        control={control}
        name="mods"
        label="Modifications"
        hint="Optional. One to a line."
        lines={3}
      />
    </>
  );
}
