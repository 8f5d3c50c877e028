import { updateMeet, type Meet } from '@car-meet-map/contract/meets';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PlaceSearch } from '../places/PlaceSearch';
import { useZoneWarning } from '../privacy/zone-warning';
import { useMeetPlace } from './meet-place';
import { MEETS } from './reads';
import { SpotMap } from './SpotMap';
import { WithMeet } from './WithMeet';
import { describeAudience } from './wording';

export function MoveMeetScreen(): ReactNode {
  return <WithMeet>{(meet) => <MoveMeet meet={meet} />}</WithMeet>;
}

function MoveMeet({ meet }: { meet: Meet }): ReactNode {
  const place = useMeetPlace(meet);
  const moving = useWrite(updateMeet, { refreshes: MEETS, onDone: goBack });
  const zoneWarning = useZoneWarning('meet');
  const move = (): void => moving.send({ params: { meetId: meet.id }, body: place.fields });
  return (
    <Screen
      onBack={goBack}
      hero={
        <SpotMap
          spot={place.spot}
          label="Meet"
          shareOfWindow={0.45}
          fitKey={place.fitKey}
          onMapPress={place.tap}
        />
      }
      footer={
        <>
          <Text variant="small" aria-live="polite">
            {place.changed
              ? describeAudience(meet.is_private, place.label)
              : 'Tap the new spot, or search for it.'}
          </Text>
          <WriteFailure failure={moving.failure} />
          <Button
            kind="primary"
            label="Move here and tell the guests"
            disabled={!place.changed}
            busy={moving.busy}
            onPress={() => zoneWarning.check([place.spot], move)}
          />
        </>
      }
    >
      <Text
        variant="heading"
        style={{ marginTop: 8, marginBottom: -8 }}
      >{`Move ${meet.title}`}</Text>
      <PlaceSearch label="Search for the new place" near={place.spot} onChoose={place.find} />
      {zoneWarning.dialog}
    </Screen>
  );
}
