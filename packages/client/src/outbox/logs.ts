import { extendLedger, foldLog, type Ledger, type LoggedAction } from '@poker/rules';
import type { Api } from '../api';
import type { Guest } from './queue';
import type { Shelf } from './storage';

export interface StoredLog {
  /** The tournament's. */
  id: string;
  log: readonly LoggedAction[];
  /** Those made on this device, whose names a roster cached earlier lacks. */
  guests: Guest[];
  savedAtMs: number;
}

const LOGS_KEPT = 4;

/** The server's logs as this device last saw them. */
export class Logs {
  private readonly stored = new Map<string, StoredLog>();
  private readonly ledgers = new Map<string, Ledger>();

  constructor(
    private readonly shelf: Shelf<StoredLog>,
    private readonly api: Api,
    private readonly now: () => number,
  ) {}

  /** Takes in what an earlier run, or another tab, has saved. */
  async load(): Promise<void> {
    for (const saved of await this.shelf.readAll()) {
      if (saved.savedAtMs <= (this.stored.get(saved.id)?.savedAtMs ?? 0)) continue;
      this.stored.set(saved.id, saved);
      this.ledgers.delete(saved.id);
    }
  }

  ledgerOf(tournamentId: string): Ledger | undefined {
    const log = this.stored.get(tournamentId)?.log;
    if (log && !this.ledgers.has(tournamentId)) this.ledgers.set(tournamentId, foldLog(log));
    return this.ledgers.get(tournamentId);
  }

  guestsOf(tournamentId: string): Guest[] {
    return this.stored.get(tournamentId)?.guests ?? [];
  }

  /** Asks for one line that is already held, which shows whether a restore has replaced the log. */
  afterSeq(tournamentId: string): number {
    return Math.max(0, (this.stored.get(tournamentId)?.log.length ?? 0) - 1);
  }

  async refresh(tournamentId: string): Promise<void> {
    await this.absorb(tournamentId, await this.fetch(tournamentId, this.afterSeq(tournamentId)));
  }

  /** Adds lines from the server, or fetches the whole log if they do not join on to what is held. */
  async absorb(tournamentId: string, lines: LoggedAction[], guests: Guest[] = []): Promise<void> {
    const held = this.ledgerOf(tournamentId);
    const ledger = joined(held, lines) ?? foldLog(await this.fetch(tournamentId, 0));
    if (ledger === held && guests.length === 0) return;
    const saved = {
      id: tournamentId,
      log: ledger.log,
      guests: [...this.guestsOf(tournamentId), ...guests],
      savedAtMs: Math.max(this.now(), (this.stored.get(tournamentId)?.savedAtMs ?? 0) + 1),
    };
    this.stored.set(tournamentId, saved);
    this.ledgers.set(tournamentId, ledger);
    // The server has the log, so a full disk here loses nothing.
    await this.shelf.put([saved]).catch(() => undefined);
  }

  /** Frees the space of all but the latest logs, and those that queued actions stand on. */
  async prune(inUse: ReadonlySet<string>, kept = LOGS_KEPT): Promise<void> {
    const latestFirst = [...this.stored.values()].sort((a, b) => b.savedAtMs - a.savedAtMs);
    await this.shelf.remove(latestFirst.slice(kept).filter(({ id }) => !inUse.has(id)));
  }

  private async fetch(tournamentId: string, afterSeq: number): Promise<LoggedAction[]> {
    return (await this.api('GET /tournaments/:tournamentId/actions', { tournamentId, query: { afterSeq } })).items;
  }
}

function joined(held: Ledger | undefined, lines: LoggedAction[]): Ledger | null {
  const [first] = lines;
  if (!held) return first?.seq === 1 ? foldLog(lines) : null;
  const { log } = held;
  if (!first || first.seq > log.length + 1) return null;
  if (lines.some(({ id, seq }) => seq <= log.length && log[seq - 1]?.id !== id)) return null;
  return extendLedger(held, lines.slice(log.length + 1 - first.seq));
}
