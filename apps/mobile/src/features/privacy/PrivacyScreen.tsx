import { getMe, updateMe } from '@car-meet-map/contract/users';
import { MAX_ZONES } from '@car-meet-map/contract/zones';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useUnits } from '../../session/units';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { ChipChoice } from '../../ui/ChipChoice';
import { formatDistance } from '../../ui/format';
import { PlusIcon, ShieldIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/LinkRow';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DurationChoice } from '../presence/DurationChoice';
import { BlockedDrivers } from '../safety/BlockedDrivers';
import { DeleteAccountButton, DownloadDataButton } from './account-data';
import { LegalLinks } from './legal';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy and safety" onBack={goBack}>
      <Zones />
      <DurationChoice />
      <ContactAudience />
      <Section title="Blocked drivers">
        <BlockedDrivers />
      </Section>
      <Section title="My data">
        <DownloadDataButton />
        <DeleteAccountButton />
        <LegalLinks />
      </Section>
    </Screen>
  );
}

function Zones(): ReactNode {
  const [{ zones }, units] = [useMe(), useUnits()];
  return (
    <Section title="Privacy zones">
      <Text tone="quiet">Keep your pin hidden around home or work.</Text>
      {zones.map(({ id, radius_m }, index) => (
        <LinkRow
          key={id}
          icon={ShieldIcon}
          title={`Zone ${index + 1}`}
          detail={`${formatDistance(2 * radius_m, units)} across`}
          onPress={() => router.push(`/zone/${id}`)}
        />
      ))}
      {zones.length < MAX_ZONES && (
        <Button icon={PlusIcon} label="Add a zone" onPress={() => router.push('/zone/new')} />
      )}
    </Section>
  );
}

function ContactAudience(): ReactNode {
  const saving = useWrite(updateMe, { refreshes: [getMe] });
  return (
    <Section title="Who sees my contact line">
      <ChipChoice
        label="Who sees my contact line"
        options={[
          [false, 'Whoever sees my garage'],
          [true, 'Friends only'],
        ]}
        value={useMe().contact_friends_only}
        onChange={(contact_friends_only) => saving.send({ body: { contact_friends_only } })}
      />
      <WriteFailure failure={saving.failure} />
    </Section>
  );
}
