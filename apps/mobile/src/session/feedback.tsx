/** How screens show that a read or a write has not worked. */
import { ApiError } from '@car-meet-map/contract/errors';
import { SECOND } from '@car-meet-map/contract/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { AlertIcon, OfflineIcon } from '../ui/icons';
import { Column, Row } from '../ui/layout';
import { Loading, StateMessage } from '../ui/StateMessage';
import { ErrorText } from '../ui/Text';
import { useIsOnline, useSocketStatus } from './account';
import { describeError, type Failure } from './writes';

const OFFLINE_AFTER_MS = 5 * SECOND;

export function WriteFailure({ failure }: { failure?: Failure }): ReactNode {
  if (!failure) return null;
  return (
    <Row>
      <Column grow>
        <ErrorText>{failure.message}</ErrorText>
      </Column>
      {failure.retry && <Button compact label="Retry" onPress={failure.retry} />}
    </Row>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch(): unknown };
  /** Wraps the loading and error states, where the children bring a screen of their own. */
  frame?(state: ReactNode): ReactNode;
  children(data: Data): ReactNode;
}

/** What was loaded stays up when a refresh fails, unless the server says that it is gone. */
export function Loaded<Data>({
  query,
  frame = (state) => state,
  children,
}: LoadedProps<Data>): ReactNode {
  const { data, error, isFetching, refetch } = query;
  if (error instanceof ApiError && error.status === 404) {
    return frame(<StateMessage icon={AlertIcon} title="Not here" body={error.message} />);
  }
  if (data !== undefined) return children(data);
  if (!error) return frame(<Loading />);
  return frame(
    <StateMessage icon={OfflineIcon} title="Couldn't load this" body={describeError(error)}>
      <Button label="Retry" busy={isFetching} onPress={() => void refetch()} />
    </StateMessage>,
  );
}

export function ConnectionBanner(): ReactNode {
  const [online, status] = [useIsOnline(), useSocketStatus()];
  if (!online) return <OutOfDate title="Offline" />;
  return status === 'reconnecting' ? <Reconnecting /> : null;
}

/** A phone may claim a network that carries nothing. */
function Reconnecting(): ReactNode {
  const [title, setTitle] = useState('Reconnecting');
  useEffect(() => {
    const timer = setTimeout(() => setTitle('Offline'), OFFLINE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <OutOfDate title={title} />;
}

function OutOfDate({ title }: { title: string }): ReactNode {
  return <Banner icon={OfflineIcon} title={title} body="What you see may be out of date." />;
}
