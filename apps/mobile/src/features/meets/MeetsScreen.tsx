import {
  joinMeet,
  listLiveMeets,
  listMeetsTonight,
  listMyMeets,
  listUpcomingMeets,
  NEARBY_M,
  type MeetSummary,
} from '@car-meet-map/contract/meets';
import { SECOND } from '@car-meet-map/contract/time';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { JoinField } from '../../session/JoinField';
import { ConnectionBanner, Loaded } from '../../session/feedback';
import { readOn, useReadAll, useReadPages } from '../../session/queries';
import { useUnits } from '../../session/units';
import { Button } from '../../ui/Button';
import { formatDistance } from '../../ui/format';
import { MeetsIcon, PlusIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { List, section } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { useNearMe } from '../map/nearby';
import { ProfileButton } from '../profile/ProfileButton';
import { MeetCard } from './MeetCard';
import { MEETS } from './reads';

const REFRESH_MS = 30 * SECOND;

const create = (): void => router.push('/meet-editor/new');

/** Each meet stands once, under the first title that it belongs to. */
function arrange(sections: [string, MeetSummary[] | undefined][]): (string | MeetSummary)[] {
  const shown = new Set<string>();
  return sections.flatMap(([title, meets = []]) =>
    section(
      title,
      meets.filter(({ id }) => !shown.has(id) && shown.add(id)),
    ),
  );
}

export function MeetsScreen(): ReactNode {
  const query = useNearMe();
  // Read again each time the tab is shown.
  const fresh = {
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
    placeholderData: keepPreviousData,
  };
  const tonight = useReadAll(listMeetsTonight, { query, ...fresh });
  const live = useReadAll(listLiveMeets, { query, ...fresh });
  const mine = useReadAll(listMyMeets, fresh);
  const upcoming = useReadPages(listUpcomingMeets, query, fresh);
  const entries = arrange([
    ['Tonight near me', tonight.data],
    ['Happening now', live.data],
    ['My meets', mine.data],
    ['Coming up', upcoming.data],
  ]);

  const radius = formatDistance(NEARBY_M, useUnits()).replace(/\.\d/, '');
  const nothingTonight = `No meets within ${radius} in the next 12 hours.`;
  const awaited = [tonight, live, mine, upcoming].find(({ data }) => !data);

  const actions = (
    <>
      <Button compact kind="primary" icon={PlusIcon} label="Create" onPress={create} />
      <ProfileButton />
    </>
  );
  return (
    <Screen list title="Meets" action={actions}>
      <Column gap={8} style={{ paddingHorizontal: GUTTER }}>
        <ConnectionBanner />
        <JoinField
          label="Join with code"
          endpoint={joinMeet}
          refreshes={MEETS}
          onJoined={({ id }) => router.push(`/m/${id}`)}
        />
      </Column>
      {entries.length > 0 ? (
        <List
          entries={entries}
          rowHeight={108}
          renderRow={(meet) => <MeetCard meet={meet} />}
          onEndReached={() => readOn(upcoming)}
          header={
            tonight.data?.length === 0 && (
              <Column gap={4} style={{ paddingTop: 16 }}>
                <Text variant="section">Tonight near me</Text>
                <Text tone="quiet">{nothingTonight}</Text>
              </Column>
            )
          }
        />
      ) : (
        <Loaded<unknown> query={awaited ?? tonight}>
          {() => (
            <StateMessage
              icon={MeetsIcon}
              title="Nothing on tonight"
              body={`${nothingTonight} Pick a lot and start one.`}
            >
              <Button kind="primary" icon={PlusIcon} label="Create a meet" onPress={create} />
            </StateMessage>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
