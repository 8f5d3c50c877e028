import { listGuests, removeGuest, type Guest, type Meet } from '@car-meet-map/contract/meets';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Confirm } from '../../session/Confirm';
import { Loaded } from '../../session/feedback';
import { readOn, useMe, useReadPages } from '../../session/queries';
import { IconButton } from '../../ui/Button';
import { CloseIcon, FriendsIcon } from '../../ui/icons';
import { List } from '../../ui/List';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { DriverRow } from '../profile/DriverRow';
import { MEETS } from './reads';
import { WithMeet } from './WithMeet';

const STATES = { going: 'Going', interested: 'Interested', none: 'Has access, but no answer' };

export function GuestsScreen(): ReactNode {
  return <WithMeet>{(meet) => <Guests meet={meet} />}</WithMeet>;
}

function Guests({ meet: { id: meetId, host_id } }: { meet: Meet }): ReactNode {
  const guests = useReadPages(listGuests, {}, { params: { meetId } });
  const [leaving, setLeaving] = useState<Guest>();
  const hosting = useMe().id === host_id;
  return (
    <Screen list title={hosting ? 'Guests' : 'Friends at this meet'} onBack={goBack}>
      <Loaded query={guests}>
        {(all) =>
          all.length === 0 ? (
            <StateMessage
              icon={FriendsIcon}
              title="Nobody yet"
              body="Share the meet, and those who answer show here."
            />
          ) : (
            <List
              entries={all}
              rowHeight={64}
              onEndReached={() => readOn(guests)}
              renderRow={(guest) => (
                <DriverRow
                  driver={guest}
                  detail={STATES[guest.state]}
                  onPress={() => router.push(`/u/${guest.id}`)}
                >
                  {hosting && guest.id !== host_id && (
                    <IconButton
                      icon={CloseIcon}
                      label={`Remove ${guest.username}`}
                      onPress={() => setLeaving(guest)}
                    />
                  )}
                </DriverRow>
              )}
            />
          )
        }
      </Loaded>
      {leaving && (
        <Confirm
          title={`Remove ${leaving.username}?`}
          body="They lose this meet at once and can't join it again, even with the code."
          label="Remove guest"
          endpoint={removeGuest}
          input={{ params: { meetId, userId: leaving.id } }}
          refreshes={MEETS}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
