import { NetworkError, type Input, type InputArgs, type Output } from '@car-meet-map/client/api';
import type { Endpoint } from '@car-meet-map/contract/endpoint';
import { ApiError } from '@car-meet-map/contract/errors';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useAccount } from './account';
import { keyOf } from './queries';

interface WriteOptions<E extends Endpoint, Values extends FieldValues> {
  /** Read again before the write counts as done, so that every screen shows it. */
  refreshes?: Endpoint[];
  /** Errors that the server gives for this form's fields are shown beside them. */
  form?: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;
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

export function describeError(error: unknown): string {
  if (error instanceof NetworkError && !onlineManager.isOnline()) return "You're offline.";
  const known = error instanceof NetworkError || error instanceof ApiError;
  return known ? error.message : 'Something went wrong.';
}

export function useWrite<E extends Endpoint, Values extends FieldValues = FieldValues>(
  endpoint: E,
  { refreshes = [], form, onDone }: WriteOptions<E, Values> = {},
): Write<E> {
  const { api, queries } = useAccount();
  // Kept until a write succeeds, so that repeating one whose reply was lost adds nothing twice.
  const idempotencyKey = useRef<string>(undefined);

  const ownFields = (error: unknown): [string, string][] =>
    Object.entries((error instanceof ApiError && error.fields) || {}).filter(
      ([name]) => name in (form?.getValues() ?? {}),
    );

  const { mutate, isPending, error, variables } = useMutation({
    mutationFn(input: Input<E>) {
      idempotencyKey.current ??= randomUUID();
      const keyed = { ...input, idempotencyKey: idempotencyKey.current };
      return api.call(endpoint, ...([keyed] as InputArgs<E>));
    },
    async onSuccess(reply) {
      idempotencyKey.current = undefined;
      await Promise.all(
        refreshes.map((read) => queries.invalidateQueries({ queryKey: keyOf(read) })),
      );
      await onDone?.(reply);
    },
    onError(failure) {
      for (const [name, message] of ownFields(failure)) {
        form?.setError(name as FieldPath<Values>, { message });
      }
    },
  });

  const isFinal = error instanceof ApiError && error.status < 500;
  const retry = isFinal || !variables ? undefined : (): void => mutate(variables);
  return {
    send: (input) => void (isPending || mutate(input)),
    busy: isPending,
    failure:
      error && ownFields(error).length === 0 ? { message: describeError(error), retry } : undefined,
  };
}
