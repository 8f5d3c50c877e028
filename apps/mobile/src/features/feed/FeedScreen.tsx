import { listFeed } from '@car-meet-map/contract/feed';
import { countUnreadNotices } from '@car-meet-map/contract/notices';
import { SECOND } from '@car-meet-map/contract/time';
import type { LegendListRef } from '@legendapp/list/react-native';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConnectionBanner, Loaded } from '../../session/feedback';
import { readOn, useRead, useReadPages } from '../../session/queries';
import { Button } from '../../ui/Button';
import { BellIcon, FeedIcon, SearchIcon, UpIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SearchField, useSearch } from '../../ui/SearchField';
import { StateMessage } from '../../ui/StateMessage';
import { GUTTER } from '../../ui/theme';
import { useNearMe } from '../map/nearby';
import { ProfileButton } from '../profile/ProfileButton';
import { FeedRow } from './FeedRow';

const CHECK_FOR_NEWS_MS = 5 * SECOND;

/** When the list is read again, the row in view stays put, unless that is the very top. */
const KEEP_MY_PLACE = { data: true, autoscrollToTopThreshold: 1 };

export function FeedScreen(): ReactNode {
  const search = useSearch();
  const query = { q: search.q, ...useNearMe() };
  const feed = useReadPages(listFeed, query, { placeholderData: keepPreviousData });
  const list = useRef<LegendListRef>(null);

  // New items wait behind a button, so that nothing moves under a thumb.
  const [newest] =
    useRead(
      listFeed,
      { query: { ...query, limit: 1 } },
      { enabled: useIsFocused(), refetchInterval: CHECK_FOR_NEWS_MS },
    ).data?.items ?? [];
  const [first] = feed.data ?? [];
  const isBehind =
    !!newest &&
    feed.isSuccess &&
    !feed.isPlaceholderData &&
    newest.created_at > (first?.created_at ?? '');
  const { refetch } = feed;
  useEffect(() => void (isBehind && !first && refetch()), [isBehind, first, refetch]);

  async function showNews(): Promise<void> {
    await refetch();
    requestAnimationFrame(() => void list.current?.scrollToOffset({ offset: 0, animated: false }));
  }

  const actions = (
    <>
      <InboxButton />
      <ProfileButton />
    </>
  );
  return (
    <Screen list title="Feed" action={actions}>
      <Column gap={8} style={{ paddingHorizontal: GUTTER, paddingBottom: 6 }}>
        <ConnectionBanner />
        <SearchField label="Search activity" search={search} />
      </Column>
      <Loaded query={feed}>
        {(items) =>
          items.length === 0 ? (
            <NoActivity searching={search.q !== ''} />
          ) : (
            <View style={{ flex: 1 }}>
              <List
                key={search.q}
                ref={list}
                entries={items}
                rowHeight={64}
                maintainVisibleContentPosition={KEEP_MY_PLACE}
                onEndReached={() => readOn(feed)}
                renderRow={(item) => <FeedRow item={item} />}
              />
              {isBehind && (
                <Button
                  compact
                  kind="primary"
                  icon={UpIcon}
                  label="New activity"
                  busy={feed.isRefetching}
                  style={{ position: 'absolute', top: 6, alignSelf: 'center', borderRadius: 99 }}
                  onPress={() => void showNews()}
                />
              )}
            </View>
          )
        }
      </Loaded>
    </Screen>
  );
}

function NoActivity({ searching }: { searching: boolean }): ReactNode {
  if (searching)
    return (
      <StateMessage
        icon={SearchIcon}
        title="No match"
        body="Try a username, or a word of a title."
      />
    );
  return (
    <StateMessage
      icon={FeedIcon}
      title="All quiet"
      body="Your friends' nights out and new routes nearby show here, newest first."
    >
      <Button label="Find friends" onPress={() => router.navigate('/friends')} />
    </StateMessage>
  );
}

function InboxButton(): ReactNode {
  const unread = useRead(countUnreadNotices).data?.count;
  return (
    <Button
      compact
      icon={BellIcon}
      kind={unread ? 'primary' : 'secondary'}
      label={unread ? `Inbox · ${unread}` : 'Inbox'}
      onPress={() => router.push('/inbox')}
    />
  );
}
