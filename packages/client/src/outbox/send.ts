import type { SentAction } from '@poker/contract';
import type { LoggedAction } from '@poker/rules';
import type { Api } from '../api';
import { ApiError } from '../api-error';
import type { QueuedAction } from './queue';

export interface Delivery {
  accepted: QueuedAction[];
  refused: QueuedAction[];
  /** The log after `afterSeq`, if the server got as far as reading it. */
  lines: LoggedAction[] | null;
}

/** The statuses that one bad action can bring on a whole batch. */
const ONE_BAD_ACTION = [400, 413, 500];
const NO_ACCESS = [403, 404];

/**
 * Gets a verdict on at least the first of a tournament's actions. Throws if the server cannot be
 * asked just now, as with no connection or an expired session.
 */
export async function sendBatch(
  api: Api,
  tournamentId: string,
  batch: QueuedAction[],
  afterSeq: number,
): Promise<Delivery> {
  const sync = (queued: QueuedAction[]) =>
    api('POST /tournaments/:tournamentId/sync', {
      tournamentId,
      body: { afterSeq, guests: queued.flatMap(({ guest }) => guest ?? []), actions: queued.map(toSent) },
    });

  try {
    const { verdicts, log } = await sync(batch);
    const judged = batch.map((queued, index) => ({ ...queued, refusal: verdicts[index]?.refusal?.message }));
    return {
      accepted: judged.filter(({ refusal }) => !refusal),
      refused: judged.filter(({ refusal }) => refusal),
      lines: log,
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (ONE_BAD_ACTION.includes(error.status)) {
      if (batch.length > 1) return sendBatch(api, tournamentId, batch.slice(0, batch.length / 2), afterSeq);
      // A server that fails an empty batch too is unwell, and the action is not to blame.
      await sync([]);
    } else if (!NO_ACCESS.includes(error.status)) throw error;
    return { accepted: [], refused: batch.map((queued) => ({ ...queued, refusal: error.message })), lines: null };
  }
}

const toSent = ({ id, atMs, request }: QueuedAction): SentAction =>
  ({ ...request, id, at: new Date(atMs).toISOString() }) as SentAction;
