import { ApiError } from '@car-meet-map/contract/errors';
import { getMeet, joinMeet, type Meet } from '@car-meet-map/contract/meets';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Loaded } from '../../session/feedback';
import { useRead } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { KeyIcon } from '../../ui/icons';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Loading, StateMessage } from '../../ui/StateMessage';
import { MEETS } from './reads';

const frame = (state: ReactNode): ReactNode => <Screen onBack={goBack}>{state}</Screen>;

/** Loads the meet that the address names. An invitation's code is used only if it is needed. */
export function WithMeet({ children }: { children(meet: Meet): ReactNode }): ReactNode {
  const { id, code } = useLocalSearchParams<{ id: string; code?: string }>();
  const query = useRead(getMeet, { params: { meetId: id } });
  const shutOut = query.errorUpdateCount > 0 && !query.data && !isTemporary(query.error);
  if (code && shutOut) return frame(<Joining code={code} />);
  return (
    <Loaded query={query} frame={frame}>
      {children}
    </Loaded>
  );
}

function isTemporary(error: Error | null): boolean {
  return error !== null && !(error instanceof ApiError && error.status === 404);
}

function Joining({ code }: { code: string }): ReactNode {
  const { send, failure } = useWrite(joinMeet, {
    refreshes: MEETS,
    onDone: ({ id }) => router.setParams({ id, code: undefined }),
  });
  const join = useEffectEvent(() => send({ body: { code } }));
  useEffect(() => join(), []);

  if (!failure) return <Loading />;
  const advice = failure.retry
    ? 'Your invitation still holds.'
    : 'Ask the host for the current code.';
  return (
    <StateMessage icon={KeyIcon} title={failure.message} body={advice}>
      {failure.retry && <Button label="Retry" onPress={failure.retry} />}
    </StateMessage>
  );
}
