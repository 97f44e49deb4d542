import type { Message } from '@poker/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient, queryKeyOf, refresh } from '../../data';

export const MESSAGES = 'GET /tournaments/:tournamentId/messages';
export const LOBBY = 'GET /tournaments/:tournamentId/lobby';

type Pages = InfiniteData<{ items: Message[] }>;

const keyOf = (tournamentId: string): unknown[] => [...queryKeyOf(MESSAGES, { tournamentId }), 'pages'];

/** Puts a new or changed message into the loaded history, and into any quote of it. */
export function storeMessage(tournamentId: string, message: Message): void {
  const queryKey = keyOf(tournamentId);
  const { id, body, deleted } = message;
  const updated = (held: Message): Message =>
    held.id === id
      ? message
      : held.replyTo?.id === id
        ? { ...held, replyTo: { ...held.replyTo, body, deleted } }
        : held;

  queryClient.setQueryData<Pages>(queryKey, (data) => {
    if (!data) return data;
    const latest = data.pages[0]?.items ?? [];
    const isNew = message.seq > (latest.at(-1)?.seq ?? 0) && !latest.some((held) => held.id === id);
    const pages = data.pages.map((page, index) => {
      const items = page.items.map(updated);
      return { ...page, items: index === 0 && isNew ? [message, ...items].sort((a, b) => b.seq - a.seq) : items };
    });
    return { ...data, pages };
  });
  // A fetch under way may have been answered before this change, and would overwrite it.
  if (queryClient.isFetching({ queryKey })) void refresh(MESSAGES);
}

/** Older pages would otherwise be stored, and fetched again, every time. */
export function forgetOlderPages(tournamentId: string): void {
  queryClient.setQueryData<Pages>(
    keyOf(tournamentId),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
