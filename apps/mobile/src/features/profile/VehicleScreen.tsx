import {
  deleteVehicle,
  listVehicles,
  makeVehiclePrimary,
  type Vehicle,
} from '@car-meet-map/contract/vehicles';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../session/account';
import { Confirm } from '../../session/Confirm';
import { Loaded, WriteFailure } from '../../session/feedback';
import { useRead } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { CarIcon } from '../../ui/icons';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { nameOf } from './BuildCard';
import { GARAGE, useVehicleForm, VehicleFields } from './VehicleFields';
import { VehiclePhotoEditor } from './VehiclePhotoEditor';

export function VehicleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const garage = useRead(listVehicles);
  const vehicle = garage.data?.items.find((each) => each.id === id);
  if (vehicle || id === 'new') return <VehicleEditor vehicle={vehicle} />;
  return (
    <Screen title="Vehicle" onBack={goBack}>
      <Loaded query={garage}>
        {() => (
          <StateMessage
            icon={CarIcon}
            title="Not here"
            body="That vehicle is not in your garage."
          />
        )}
      </Loaded>
    </Screen>
  );
}

function VehicleEditor({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const [finished, setFinished] = useState(false);
  const { form, submit, busy, failure } = useVehicleForm(vehicle, () => setFinished(true));
  return (
    <Screen
      title={vehicle ? 'Edit vehicle' : 'Add a vehicle'}
      onBack={goBack}
      footer={
        <>
          <WriteFailure failure={failure} />
          <Button kind="primary" label="Save vehicle" busy={busy} onPress={submit} />
        </>
      }
    >
      <VehicleFields form={form} />
      {vehicle ? (
        <>
          <VehiclePhotoEditor vehicle={vehicle} />
          <VehicleActions vehicle={vehicle} onDeleted={() => setFinished(true)} />
        </>
      ) : (
        <Text variant="small">Once it is saved, open it to add photos.</Text>
      )}
      <LeaveGuard unsaved={form.formState.isDirty} finished={finished} />
    </Screen>
  );
}

function VehicleActions({
  vehicle,
  onDeleted,
}: {
  vehicle: Vehicle;
  onDeleted(): void;
}): ReactNode {
  const { queries } = useAccount();
  const [asking, setAsking] = useState(false);
  const params = { vehicleId: vehicle.id };
  const promoting = useWrite(makeVehiclePrimary, { refreshes: GARAGE });
  // Leaves first: once the garage is read again, this screen has no vehicle to show.
  function leave(): void {
    onDeleted();
    void queries.invalidateQueries();
  }
  return (
    <>
      {!vehicle.is_primary && (
        <Button
          label="Make this my primary vehicle"
          busy={promoting.busy}
          onPress={() => promoting.send({ params })}
        />
      )}
      <WriteFailure failure={promoting.failure} />
      <Button kind="danger" label="Delete vehicle" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={`Delete the ${nameOf(vehicle)}?`}
          body="Its build and photos go with it."
          label="Delete"
          endpoint={deleteVehicle}
          input={{ params }}
          onDone={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
