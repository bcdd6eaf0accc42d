import { isApiError, routes } from '@orienteering/core';
import type { InputOf, ReplyOf, RouteName } from '@orienteering/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type {
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { showToast } from '../components/kit';
import { api } from '../services/api';
import { hasLostAccess } from '../services/api/lostAccess';
import { deviceDocuments, documentsOf, type Documents } from '../services/documents';
import { queryClient } from '../services/queryClient';
import { session } from '../services/session';
import { describeError } from '../utils/format';

type QuerySettings<Reply> = Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn'>;

/** These replies are kept on the phone, so that what was opened once opens with no network. */
const KEPT_OFFLINE: ReadonlySet<RouteName> = new Set([
  'getServerInfo',
  'listEvents',
  'getEvent',
  'listCourses',
  'getCourse',
  'getMap',
  'listMyRuns',
]);

function keptCopies(): Documents {
  const { user } = session.get();
  return user ? documentsOf(user.id) : deviceDocuments;
}

function call<Name extends RouteName>(name: Name, input: InputOf<Name>): Promise<ReplyOf<Name>> {
  return (api[name] as (input: unknown) => Promise<ReplyOf<Name>>)(input);
}

/** A GET as react-query options, for `useQueries` and prefetching. Pass `{}` for no input. */
export function apiQuery<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
): UseQueryOptions<ReplyOf<Name>> {
  const queryKey = [name, input];
  if (!KEPT_OFFLINE.has(name)) return { queryKey, queryFn: () => call(name, input) };

  const copies = keptCopies();
  const copyName = JSON.stringify(queryKey);
  return {
    queryKey,
    initialData: () => copies.read(copyName, routes[name].reply as z.ZodType) as ReplyOf<Name>,
    initialDataUpdatedAt: 0,
    async queryFn() {
      try {
        const reply = await call(name, input);
        copies.write(copyName, reply);
        return reply;
      } catch (error) {
        if (hasLostAccess(error)) copies.remove(copyName);
        throw error;
      }
    },
  };
}

/** Keeps what an action answered as the reply to a GET, so that it opens at once and offline. */
export function keepReply<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
  reply: ReplyOf<Name>,
): void {
  const queryKey = [name, input];
  keptCopies().write(JSON.stringify(queryKey), reply);
  queryClient.setQueryData<unknown>(queryKey, reply);
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
  settings?: QuerySettings<ReplyOf<Name>>,
): UseQueryResult<ReplyOf<Name>> {
  return useQuery({ ...apiQuery(name, input), ...settings });
}

function toastFailure(error: Error): void {
  // These two lead to screens of their own.
  if (isApiError(error, 'premium_required', 'signed_out')) return;
  showToast(describeError(error), 'danger');
}

/**
 * Something the user does. Success refreshes every query, a premium refusal opens Upgrade, and any
 * other failure shows as a toast unless `onError` shows it somewhere better.
 */
export function useAction<Input = void, Output = unknown>(
  perform: (input: Input) => Promise<Output>,
  settings?: UseMutationOptions<Output, Error, Input>,
): UseMutationResult<Output, Error, Input> {
  return useMutation({ mutationFn: perform, onError: toastFailure, ...settings });
}
