import { getMe, MAX_CONTACT_LINE, meInput, updateMe } from '@car-meet-map/contract/users';
import { listVehicles } from '@car-meet-map/contract/vehicles';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Loaded, WriteFailure } from '../../session/feedback';
import { useMe, useRead } from '../../session/queries';
import { chooseUnits, useUnits } from '../../session/units';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { ChipChoice } from '../../ui/ChipChoice';
import { Field, submitter, VERBATIM } from '../../ui/Field';
import { ChevronIcon, PlusIcon, ShieldIcon } from '../../ui/icons';
import { READ_CONTENT, Touchable } from '../../ui/layout';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { LinkRow } from '../../ui/LinkRow';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { DeleteAccountButton } from '../privacy/account-data';
import { AvatarEditor } from './AvatarEditor';
import { BuildCard } from './BuildCard';
import { SignOutButton } from './SignOutButton';
import { MyVisibility } from './VisibilityChoice';

const details = meInput.pick(['username', 'contact_line']);

export function MyProfileScreen(): ReactNode {
  const me = useMe();
  const form = useForm({
    resolver: yupResolver(details),
    defaultValues: { username: me.username ?? '', contact_line: me.contact_line ?? '' },
  });
  const saving = useWrite(updateMe, {
    form,
    refreshes: [getMe],
    onDone: (saved) =>
      form.reset({ username: saved.username ?? '', contact_line: saved.contact_line ?? '' }),
  });
  const submit = submitter(form, (body) => saving.send({ body }));
  const { isDirty } = form.formState;

  const footer = (
    <>
      <WriteFailure failure={saving.failure} />
      <Button kind="primary" label="Save changes" busy={saving.busy} onPress={submit} />
    </>
  );
  return (
    <Screen title="Profile and garage" onBack={goBack} footer={isDirty && footer}>
      <AvatarEditor user={me} />
      <Field
        control={form.control}
        name="username"
        label="Username"
        onSubmitEditing={submit}
        {...VERBATIM}
      />
      <Field
        control={form.control}
        name="contact_line"
        label="Contact line"
        placeholder="How other drivers can reach you"
        limit={MAX_CONTACT_LINE}
        onSubmitEditing={submit}
      />
      <Section title="Garage">
        <MyGarage />
      </Section>
      <Section title="Who sees my pin when I'm live">
        <MyVisibility />
      </Section>
      <LinkRow
        icon={ShieldIcon}
        title="Privacy and safety"
        detail="Zones, blocked drivers and your data"
        onPress={() => router.push('/privacy')}
      />
      <Section title="Distances">
        <UnitsChoice />
      </Section>
      <Section title="Account">
        <Text tone="quiet">{`Signed in as ${me.email}`}</Text>
        <SignOutButton />
        <DeleteAccountButton />
      </Section>
      <LeaveGuard unsaved={isDirty} />
    </Screen>
  );
}

function MyGarage(): ReactNode {
  const { quiet, accentText } = useTheme();
  return (
    <Loaded query={useRead(listVehicles)}>
      {({ items }) => (
        <>
          {items.map((vehicle) => (
            <Touchable
              key={vehicle.id}
              label={READ_CONTENT}
              accessibilityHint="Edits this vehicle"
              onPress={() => router.push(`/vehicle/${vehicle.id}`)}
            >
              <BuildCard
                vehicle={vehicle}
                accessory={
                  <>
                    {vehicle.is_primary && <Tag text="Primary" color={accentText} />}
                    <ChevronIcon color={quiet} size={20} />
                  </>
                }
              />
            </Touchable>
          ))}
          {items.length === 0 && (
            <Text tone="quiet">Add what you drive, and your pin takes its colour.</Text>
          )}
          <Button
            icon={PlusIcon}
            label="Add a vehicle"
            onPress={() => router.push('/vehicle/new')}
          />
        </>
      )}
    </Loaded>
  );
}

function UnitsChoice(): ReactNode {
  return (
    <ChipChoice
      label="Distances"
      options={[
        ['metric', 'Kilometres'],
        ['imperial', 'Miles'],
      ]}
      value={useUnits()}
      onChange={chooseUnits}
    />
  );
}
