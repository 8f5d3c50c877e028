import {
  countUnreadNotices,
  listNotices,
  noticesChannel,
  type Notice,
  type NoticeType,
} from '@car-meet-map/contract/notices';
import { listPings } from '@car-meet-map/contract/pings';
import { SECOND } from '@car-meet-map/contract/time';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../session/account';
import { useRefreshOn } from '../../session/refresh';
import { IconButton } from '../../ui/Button';
import { CloseIcon } from '../../ui/icons';
import { Card, Column } from '../../ui/layout';
import { useIsGuiding } from '../../ui/navigation';
import { GUTTER, PANEL_WIDTH, themedStyles } from '../../ui/theme';
import { MEET_LISTS } from '../meets/reads';
import { PingCard, useUnansweredPing } from '../pings/PingCard';
import { NoticeRow } from './NoticeRow';
import { openNotice } from './open-notice';

const SHOW_FOR_MS = 10 * SECOND;
const BELOW_THE_TURN = 132;

/** What changes a driver's plans. The rest only raises the inbox's count. */
const URGENT: NoticeType[] = ['moved', 'rescheduled', 'announcement', 'cancelled', 'invitation'];

/** Floats over every screen, since a phone shows no push while the app is open. */
export function Alerts(): ReactNode {
  const [styles, { top }, path] = [useStyles(), useSafeAreaInsets(), usePathname()];
  const [notice, dismissNotice] = useUrgentNotice();
  const [ping, dismissPing] = useUnansweredPing();
  // Nothing may cover the next turn. A ping stays until it is answered, so it waits for the drive's end.
  const guiding = useIsGuiding();
  useRefreshOn(noticesChannel, ({ kind }) => [
    listNotices,
    countUnreadNotices,
    ...(kind === 'ping' || kind === 'ping_answer' ? [listPings] : []),
    ...(URGENT.includes(kind) ? MEET_LISTS : []),
  ]);

  return (
    <Column gap={8} style={[styles.stack, { top: top + (guiding ? BELOW_THE_TURN : 8) }]}>
      {ping && !guiding && path !== '/friends' && (
        <Card raised role="alert" style={styles.floating}>
          <PingCard ping={ping} onDismiss={dismissPing} />
        </Card>
      )}
      {notice && path !== `/m/${notice.data.meet_id}` && (
        <Card raised role="alert" gap={0} style={[styles.floating, styles.notice]}>
          <Column grow>
            <NoticeRow
              notice={{ ...notice, read: true }}
              onPress={() => (dismissNotice(), openNotice(notice.data))}
            />
          </Column>
          <IconButton plain icon={CloseIcon} label="Dismiss" onPress={dismissNotice} />
        </Card>
      )}
    </Column>
  );
}

function useUrgentNotice(): [Notice | undefined, dismiss: () => void] {
  const { api, socket } = useAccount();
  const [notice, setNotice] = useState<Notice>();
  useEffect(
    () =>
      socket.on(noticesChannel, ({ kind }) => {
        if (!URGENT.includes(kind)) return;
        api.call(listNotices, { query: { limit: 5 } }).then(
          ({ items }) => setNotice(items.find(({ data }) => data.type === kind)),
          // It is still in the inbox.
          () => {},
        );
      }),
    [api, socket],
  );
  useEffect(() => {
    const timer = notice && setTimeout(() => setNotice(undefined), SHOW_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  return [notice, () => setNotice(undefined)];
}

const useStyles = themedStyles((theme) => ({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    maxWidth: PANEL_WIDTH + 2 * GUTTER,
    paddingHorizontal: GUTTER / 2,
    pointerEvents: 'box-none',
  },
  floating: {
    borderWidth: 1,
    borderColor: theme.accentText,
    boxShadow: `0 8px 24px ${theme.scrim}`,
  },
  notice: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2, paddingRight: 2 },
}));
