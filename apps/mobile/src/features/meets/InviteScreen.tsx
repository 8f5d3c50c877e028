import { listFriends } from '@car-meet-map/contract/friends';
import { inviteFriends, type Meet } from '@car-meet-map/contract/meets';
import { useState, type ReactNode } from 'react';
import { Loaded, WriteFailure } from '../../session/feedback';
import { useReadAll } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { countOf } from '../../ui/format';
import { CheckIcon, FriendsIcon, PlusIcon, ShareIcon } from '../../ui/icons';
import { List } from '../../ui/List';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { useTheme } from '../../ui/theme';
import { DriverRow } from '../profile/DriverRow';
import { useMeetLink } from './MeetActions';
import { WithMeet } from './WithMeet';

export function InviteScreen(): ReactNode {
  return <WithMeet>{(meet) => <Invite meet={meet} />}</WithMeet>;
}

function Invite({ meet }: { meet: Meet }): ReactNode {
  const [friends, link, theme] = [useReadAll(listFriends), useMeetLink(meet), useTheme()];
  const [chosen, setChosen] = useState<string[]>([]);
  const [sent, setSent] = useState<string[]>([]);
  const inviting = useWrite(inviteFriends, {
    onDone() {
      setSent([...sent, ...chosen]);
      setChosen([]);
    },
  });
  const toggle = (id: string): void =>
    setChosen((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  const what = meet.is_private ? 'Send the code' : 'Send the meet';
  const footer = (
    <>
      <WriteFailure failure={inviting.failure} />
      <Button icon={ShareIcon} label="Share a link instead" onPress={link.share} />
      <Button
        kind="primary"
        label={chosen.length > 0 ? `${what} to ${countOf(chosen.length, 'friend')}` : what}
        disabled={chosen.length === 0}
        busy={inviting.busy}
        onPress={() => inviting.send({ params: { meetId: meet.id }, body: { user_ids: chosen } })}
      />
    </>
  );
  return (
    <Screen list title="Invite friends" onBack={goBack} footer={footer}>
      <Loaded query={friends}>
        {(all) =>
          all.length === 0 ? (
            <StateMessage
              icon={FriendsIcon}
              title="No friends yet"
              body="A link works for anyone, even without an account."
            />
          ) : (
            <List
              entries={all}
              extraData={chosen}
              rowHeight={64}
              renderRow={(friend) => {
                const isChosen = chosen.includes(friend.id);
                const state = sent.includes(friend.id) ? 'Invited' : 'Tap to choose';
                return (
                  <DriverRow
                    driver={friend}
                    detail={isChosen ? 'Chosen' : state}
                    mark={
                      isChosen ? (
                        <CheckIcon color={theme.accentText} size={24} />
                      ) : (
                        <PlusIcon color={theme.quiet} size={22} />
                      )
                    }
                    onPress={() => toggle(friend.id)}
                  />
                );
              }}
            />
          )
        }
      </Loaded>
      {link.dialog}
    </Screen>
  );
}
