import { NetworkError, type Input, type InputArgs, type Output } from '@car-meet-map/client/api';
import type { Endpoint } from '@car-meet-map/contract/endpoint';
import { ApiError } from '@car-meet-map/contract/errors';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { submitterOf } from '../ui/Field';
import { useAccount } from './account';
import { reportError } from './error-reports';
import { keyOf } from './queries';

interface WriteOptions<E extends Endpoint, Values extends FieldValues> {
  /** Read again before the write counts as done, so that every screen shows it. */
  refreshes?: Endpoint[];
  /** Errors that the server gives for this form's fields are shown beside them, and Retry submits it anew. */
  form?: Pick<UseFormReturn<Values>, 'getValues' | 'setError'> & { control: object };
  onDone?(reply: Output<E>): unknown;
}

export interface Failure {
  message: string;
  /** Present where the same write may yet succeed. */
  retry?(): void;
}

export interface Write<E extends Endpoint> {
  send(input: Input<E>): void;
  busy: boolean;
  failure?: Failure;
}

const ALREADY_SENT = 'Your first try went through. Send this too only if you want both.';

export function describeError(error: unknown): string {
  if (error instanceof NetworkError && !onlineManager.isOnline()) return "You're offline.";
  return isExpected(error) ? error.message : 'Something went wrong.';
}

/** The server answered, and the same write would get the same answer. */
const isRefusal = (error: unknown): boolean => error instanceof ApiError && error.status < 500;

function isExpected(error: unknown): error is NetworkError | ApiError {
  return error instanceof NetworkError || error instanceof ApiError;
}

export function useWrite<E extends Endpoint, Values extends FieldValues = FieldValues>(
  endpoint: E,
  { refreshes = [], form, onDone }: WriteOptions<E, Values> = {},
): Write<E> {
  const { api, queries } = useAccount();
  // Kept until a write succeeds, so that repeating one whose reply was lost adds nothing twice.
  const idempotencyKey = useRef<string>(undefined);
  const unanswered = useRef<Input<E>>(undefined);

  const ownFields = (error: unknown): [string, string][] =>
    Object.entries((error instanceof ApiError && error.fields) || {}).filter(
      ([name]) => name in (form?.getValues() ?? {}),
    );

  const call = (input: Input<E>, probe = false): Promise<Output<E>> =>
    api.call(
      endpoint,
      ...([{ ...input, probe, idempotencyKey: idempotencyKey.current }] as InputArgs<E>),
    );

  const refresh = (): Promise<unknown> =>
    Promise.all(refreshes.map((read) => queries.invalidateQueries({ queryKey: keyOf(read) })));

  /** A key covers one body, so a form that was changed after a lost reply would be added twice. */
  async function refuseSecondVersion(input: Input<E>): Promise<void> {
    const earlier = unanswered.current;
    if (!earlier || JSON.stringify(earlier) === JSON.stringify(input)) return;
    try {
      await call(earlier, true);
    } catch (failure) {
      if (failure instanceof ApiError && failure.status === 404) return;
      throw failure;
    }
    unanswered.current = idempotencyKey.current = undefined;
    void refresh();
    throw new ApiError(409, 'already_sent', ALREADY_SENT);
  }

  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn(input: Input<E>) {
      idempotencyKey.current ??= randomUUID();
      await refuseSecondVersion(input);
      if (form && endpoint.method === 'POST' && endpoint.access !== 'public')
        unanswered.current = input;
      return call(input);
    },
    async onSuccess(reply) {
      unanswered.current = idempotencyKey.current = undefined;
      await refresh();
      await onDone?.(reply);
    },
    onError(failure, input) {
      if (!isExpected(failure)) reportError(failure);
      if (isRefusal(failure) && unanswered.current === input) unanswered.current = undefined;
      for (const [name, message] of ownFields(failure)) {
        form?.setError(name as FieldPath<Values>, { message });
      }
    },
  });

  const send = (input: Input<E>): void => void (isPending || mutate(input));

  /** A form sends what is in it now, which may have been changed since. */
  function retry(): void {
    const submit = form && submitterOf(form);
    if (submit) submit();
    else send(variables as Input<E>);
  }

  // As it was when it failed: the signal may be back by now.
  const message = useMemo(() => describeError(error), [error]);
  const failed = error !== null && ownFields(error).length === 0;
  return {
    send,
    busy: isPending,
    failure: failed ? { message, retry: isRefusal(error) ? undefined : retry } : undefined,
  };
}
