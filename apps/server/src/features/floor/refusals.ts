import { describeRefusal, type Ledger, playersIn, type Refusal } from '@poker/rules';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { players } from '../../db/schema/clubs';
import { conflict, type Refused } from '../../refused';

/** Words a refusal from the rules with the names of those concerned. */
export async function refusedByRules(tx: Db, refusal: Refusal, { floor }: Ledger): Promise<Refused> {
  const ids = [
    ...('playerId' in refusal ? [refusal.playerId] : []),
    ...('blockedBy' in refusal ? playersIn(refusal.blockedBy.action) : []),
  ];
  const named = await tx.select({ id: players.id, name: players.name }).from(players).where(inArray(players.id, ids));
  const nameOf = (playerId: string): string => named.find(({ id }) => id === playerId)?.name ?? 'A player';
  return conflict(refusal.code, describeRefusal(refusal, { nameOf, settings: floor.settings }));
}
