import type { Visibility } from '@car-meet-map/contract/users';
import { use, useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSocketStatus } from '../../session/account';
import { useMe } from '../../session/queries';
import { Button } from '../../ui/Button';
import { Dot } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Column, Row, Touchable, WhileDriving } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, themedStyles, TOUCH, useTheme } from '../../ui/theme';
import { useMyCruises } from '../cruise/reads';
import { MyVisibility } from '../profile/VisibilityChoice';
import { DurationChoice } from './DurationChoice';
import type { PresenceState } from './presence';
import { usePresence, usePresenceState } from './presence-context';

type Audience = Visibility | 'cruise';

const AUDIENCE: Record<Audience, string> = {
  cruise: 'Friends and your cruise',
  everyone: 'Everyone can see you',
  friends: 'Friends only',
  hidden: 'Nobody can see you',
};

const AUDIENCE_TO_BE: Record<Audience, string> = {
  cruise: 'For friends and your cruise',
  everyone: 'Go live for everyone',
  friends: 'Go live for friends',
  hidden: 'Set to hidden',
};

const SIGNAL: Record<PresenceState['signal'], string> = {
  good: "You're live",
  searching: 'Live · Finding you',
  weak: 'Live · Weak GPS',
  lost: 'Live · No GPS',
  off: 'Live · No GPS',
};

const clockTime = (time: number): string =>
  new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

function describe(
  {
    sharing,
    signal,
    inZone,
    endsAt,
  }: Pick<PresenceState, 'sharing' | 'signal' | 'inZone' | 'endsAt'>,
  visibility: Audience,
  connected: boolean,
): [title: string, detail: string] {
  if (sharing === 'off') return ["You're offline", AUDIENCE_TO_BE[visibility]];
  if (sharing === 'interrupted') return ['Sharing stopped', AUDIENCE_TO_BE[visibility]];
  if (!connected) return ['Sharing paused', 'Resumes with signal'];
  if (visibility === 'hidden') return ["You're hidden", AUDIENCE.hidden];
  if (inZone) return ['In a privacy zone', 'Nobody sees your pin'];
  const timed = signal === 'good' && Number.isFinite(endsAt);
  return [timed ? `Live until ${clockTime(endsAt)}` : SIGNAL[signal], AUDIENCE[visibility]];
}

interface Props {
  /** In a cruise, its own choice. Elsewhere, any cruise that I show myself to counts. */
  inCruise?: boolean;
  /** Replaces asking for the location and going live. */
  onGoLive?(): void;
  /** More choices of who sees me. */
  children?: ReactNode;
}

/** Always says whether I am live and who can see me. */
export function LiveBar({ inCruise, onGoLive, children }: Props): ReactNode {
  const [presence, theme, styles] = [usePresence(), useTheme(), useStyles()];
  const state = usePresenceState(
    useShallow(({ sharing, signal, inZone, endsAt }) => ({ sharing, signal, inZone, endsAt })),
  );
  const { visibility } = useMe();
  const inAnyCruise = useMyCruises().some(({ show_to_members }) => show_to_members);
  const connected = useSocketStatus() === 'ready';
  const [choosing, setChoosing] = useState(false);

  const driving = use(WhileDriving);
  const button = driving ? undefined : styles.button;

  const live = state.sharing === 'live';
  const shown = live && connected && visibility !== 'hidden' && !state.inZone;
  const audience = visibility === 'friends' && (inCruise ?? inAnyCruise) ? 'cruise' : visibility;
  const [title, detail] = describe(state, audience, connected);
  return (
    <Row
      gap={0}
      style={[styles.bar, driving && styles.flush, shown && { borderColor: theme.live }]}
    >
      <Touchable
        label={`${title}. ${detail}. Change who can see me`}
        onPress={() => setChoosing(true)}
        style={styles.status}
      >
        <Dot size={10} color={shown ? theme.live : theme.quiet} />
        <Column gap={0} grow aria-live="polite">
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="small">{detail}</Text>
        </Column>
      </Touchable>
      {live ? (
        <Button compact label="Go offline" style={button} onPress={() => presence.goOffline()} />
      ) : (
        <Button
          compact
          kind="primary"
          label={state.sharing === 'off' ? 'Go live' : 'Resume'}
          style={button}
          onPress={
            onGoLive ?? (() => void presence.locate().then((found) => found && presence.goLive()))
          }
        />
      )}
      {choosing && (
        <Dialog title="Who can see you?" closeLabel="Done" onClose={() => setChoosing(false)}>
          <MyVisibility />
          {children}
          <DurationChoice />
        </Dialog>
      )}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flex: 1,
    padding: 5,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  flush: { padding: 0, borderRadius: RADIUS + 1 },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH,
    paddingLeft: 12,
  },
  title: { fontSize: 16, lineHeight: 20 },
  button: { borderRadius: 22 },
}));
