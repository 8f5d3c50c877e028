import { getMe, meInput, updateMe, username } from '@car-meet-map/contract/users';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { requestLocationPermission } from '../../platform/location';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Field, submitter, VERBATIM } from '../../ui/Field';
import { LocateIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { AgeAndTerms } from '../privacy/legal';
import { AvatarEditor } from '../profile/AvatarEditor';
import { useVehicleForm, VehicleFields } from '../profile/VehicleFields';
import { VisibilityChoice } from '../profile/VisibilityChoice';

interface StepProps {
  progress: ReactNode;
  onDone(): void;
}

const STEPS = [IdentityStep, VehicleStep, LocationStep];

export function Onboarding({ onDone }: { onDone(): void }): ReactNode {
  const [index, setIndex] = useState(0);
  const Step = STEPS[index] ?? LocationStep;
  return (
    <Step
      progress={<Text variant="small">{`${index + 1} of ${STEPS.length}`}</Text>}
      onDone={index + 1 < STEPS.length ? () => setIndex(index + 1) : onDone}
    />
  );
}

const identity = meInput
  .pick(['visibility'])
  .shape({ username: username.required('Choose a username.') });

function IdentityStep({ progress, onDone }: StepProps): ReactNode {
  const me = useMe();
  const form = useForm({
    resolver: yupResolver(identity),
    defaultValues: { username: '', visibility: me.visibility },
  });
  const typedName = useWatch({ control: form.control, name: 'username' });
  const saving = useWrite(updateMe, { form, refreshes: [getMe], onDone });
  const submit = submitter(form, (body) => saving.send({ body }));
  return (
    <Screen
      title="Who's driving?"
      action={progress}
      footer={
        <>
          <AgeAndTerms />
          <WriteFailure failure={saving.failure} />
          <Button kind="primary" label="Continue" busy={saving.busy} onPress={submit} />
        </>
      }
    >
      <AvatarEditor user={{ ...me, username: typedName.replace(/\W/g, '') }} />
      <Field
        control={form.control}
        name="username"
        label="Username"
        hint="Friends find you by it. 3–20 letters, digits or underscores."
        onSubmitEditing={submit}
        {...VERBATIM}
      />
      <Text variant="section">Who sees your pin when you're live</Text>
      <Controller
        control={form.control}
        name="visibility"
        render={({ field }) => <VisibilityChoice value={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}

function VehicleStep({ progress, onDone }: StepProps): ReactNode {
  const { form, submit, busy, failure } = useVehicleForm(undefined, onDone);
  return (
    <Screen
      title="What do you drive?"
      action={progress}
      footer={
        <>
          <WriteFailure failure={failure} />
          <Button kind="plain" label="Skip for now" onPress={onDone} />
          <Button kind="primary" label="Add to my garage" busy={busy} onPress={submit} />
        </>
      }
    >
      <Text tone="quiet">Its type gives your pin its colour. Photos can come later.</Text>
      <VehicleFields form={form} />
    </Screen>
  );
}

function LocationStep({ progress, onDone }: StepProps): ReactNode {
  return (
    <Screen
      action={progress}
      footer={
        <>
          <Button kind="plain" label="Not now" onPress={onDone} />
          <Button
            kind="primary"
            label="Use my location"
            onPress={() => void requestLocationPermission().finally(onDone)}
          />
        </>
      }
    >
      <StateMessage
        icon={LocateIcon}
        title="Only while the app is open"
        body="Nobody sees you until you tap Go live, and sharing stops the moment you leave the app."
      />
    </Screen>
  );
}
