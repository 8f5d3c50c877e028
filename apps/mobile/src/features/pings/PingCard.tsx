import {
  answerPing,
  listPings,
  type CrewPing,
  type PingAnswer,
} from '@car-meet-map/contract/pings';
import { MINUTE } from '@car-meet-map/contract/time';
import { useState, type ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useMe, useReadAll } from '../../session/queries';
import { UserAvatar } from '../../session/UserAvatar';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { useNow } from '../../ui/clock';
import { formatAge, joinFacts } from '../../ui/format';
import { CheckIcon, CloseIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TOUCH } from '../../ui/theme';
import { usePushRequest } from '../notices/push-registration';

/** After this a ping waits on the Friends tab, rather than over every screen. */
const INTERRUPTS_FOR_MS = 20 * MINUTE;

const ANSWERS: [PingAnswer, mine: string, theirs: string][] = [
  ['out', 'Not tonight', 'Not tonight'],
  ['in', "I'm in", 'In'],
];

export function useUnansweredPing(): [CrewPing | undefined, dismiss: () => void] {
  const [{ id: myId }, now] = [useMe(), useNow()];
  const [dismissed, setDismissed] = useState<string[]>([]);
  const ping = useReadAll(listPings).data?.find(
    ({ id, sender_id, answers, created_at }) =>
      sender_id !== myId &&
      answers.length === 0 &&
      !dismissed.includes(id) &&
      now - Date.parse(created_at) < INTERRUPTS_FOR_MS,
  );
  return [ping, () => ping && setDismissed([...dismissed, ping.id])];
}

/** A friend's ping with its two answers, or mine with theirs. */
export function PingCard({ ping, onDismiss }: { ping: CrewPing; onDismiss?(): void }): ReactNode {
  const { sender, message, created_at } = ping;
  const mine = sender.id === useMe().id;
  const age = formatAge(created_at, useNow());
  return (
    <Column gap={10}>
      <Row>
        <UserAvatar user={sender} size={TOUCH} />
        <Column gap={0} grow>
          <Text variant="strong">{message ?? 'Heading out. Who is in?'}</Text>
          <Text variant="small">
            {joinFacts(mine ? 'Your ping' : `Ping from ${sender.username}`, age)}
          </Text>
        </Column>
        {onDismiss && (
          <IconButton plain icon={CloseIcon} label="Dismiss the ping" onPress={onDismiss} />
        )}
      </Row>
      {mine ? <Answers ping={ping} /> : <AnswerButtons ping={ping} />}
    </Column>
  );
}

function Answers({ ping: { answers } }: { ping: CrewPing }): ReactNode {
  if (answers.length === 0) return <Text variant="small">No answers yet.</Text>;
  return ANSWERS.map(([kind, , label]) => {
    const names = answers.filter(({ answer }) => answer === kind).map(({ user }) => user.username);
    return (
      names.length > 0 && (
        <Text
          key={kind}
          tone={kind === 'in' ? 'live' : 'quiet'}
        >{`${label}: ${names.join(', ')}`}</Text>
      )
    );
  }).reverse();
}

function AnswerButtons({ ping: { id, answers } }: { ping: CrewPing }): ReactNode {
  const answering = useWrite(answerPing, { refreshes: [listPings], onDone: usePushRequest() });
  const given = answers[0]?.answer;
  return (
    <>
      <Row gap={8}>
        {ANSWERS.map(([answer, label]) => (
          <Button
            key={answer}
            compact
            kind={answer === 'in' && !given ? 'primary' : 'secondary'}
            icon={answer === given ? CheckIcon : undefined}
            label={answer === given ? `You said: ${label}` : label}
            text={label}
            disabled={answering.busy}
            style={{ flex: 1 }}
            onPress={() => answering.send({ params: { pingId: id }, body: { answer } })}
          />
        ))}
      </Row>
      <WriteFailure failure={answering.failure} />
    </>
  );
}
