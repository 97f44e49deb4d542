import type { Lobby, Message } from '@poker/contract';
import { hasRole } from '@poker/rules';
import { and, desc, eq, inArray, isNotNull, lt, notInArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Member } from '../../auth/membership';
import type { Db } from '../../db/database';
import { pageOf } from '../../db/paging';
import { blocks, chatReads, messages, mutes, reports, votes } from '../../db/schema/chat';
import { players } from '../../db/schema/clubs';
import { notFound } from '../../refused';

const PAGE = 50;
const MOST_PINNED = 20;
const MOST_UNREAD_COUNTED = 100;

const quoted = alias(messages, 'quoted');
const quotedAuthor = alias(players, 'quoted_author');

export interface Reader extends Member {
  userId: string;
}

async function select(db: Db, tournamentId: string, where: SQL | undefined, limit: number): Promise<Message[]> {
  // The page is picked before anything is joined, whatever the planner believes about a lobby's size.
  const page = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.tournamentId, tournamentId), where))
    .orderBy(desc(messages.seq))
    .limit(limit);
  const rows = await db
    .select({
      message: messages,
      authorName: players.name,
      quote: { id: quoted.id, authorId: quoted.authorId, body: quoted.body },
      quotedName: quotedAuthor.name,
      choices: sql<
        number[] | null
      >`case when ${messages.options} is not null then (select json_agg(option_index) from ${votes} where message_id = ${messages.id}) end`,
    })
    .from(messages)
    .innerJoin(players, eq(players.id, messages.authorId))
    .leftJoin(quoted, eq(quoted.id, messages.replyToId))
    .leftJoin(quotedAuthor, eq(quotedAuthor.id, quoted.authorId))
    .where(sql`${messages.id} = any(array(${page}))`)
    .orderBy(desc(messages.seq));

  const textOf = (body: string | null): Pick<Message, 'body' | 'deleted'> => ({
    body: body ?? '',
    deleted: body === null,
  });
  return rows.map(
    ({
      message: { id, seq, authorId, body, isPinned, options, isClosed, createdAt },
      authorName,
      quote,
      quotedName,
      choices,
    }) => ({
      ...{ id, seq, authorId, authorName, isPinned, ...textOf(body) },
      createdAt: createdAt.toISOString(),
      replyTo: quote && { ...quote, ...textOf(quote.body), authorName: quotedName ?? '' },
      poll: options && {
        isClosed,
        options: options.map((text, index) => ({
          text,
          votes: choices?.filter((choice) => choice === index).length ?? 0,
        })),
      },
    }),
  );
}

export async function loadMessage(db: Db, tournamentId: string, messageId: string): Promise<Message> {
  const [message] = await select(db, tournamentId, eq(messages.id, messageId), 1);
  if (!message) throw notFound('message');
  return message;
}

function blockedPlayers(db: Db, { userId, clubId }: Reader) {
  return db
    .select({ id: players.id })
    .from(blocks)
    .innerJoin(players, and(eq(players.userId, blocks.blockedId), eq(players.clubId, clubId)))
    .where(eq(blocks.userId, userId));
}

export async function listMessages(
  db: Db,
  tournamentId: string,
  reader: Reader,
  cursor?: number,
): Promise<{ items: Message[]; nextCursor: number | null }> {
  const where = and(
    notInArray(messages.authorId, blockedPlayers(db, reader)),
    cursor === undefined ? undefined : lt(messages.seq, cursor),
  );
  return pageOf(await select(db, tournamentId, where, PAGE + 1), PAGE, ({ seq }) => seq);
}

export async function loadLobby(db: Db, tournamentId: string, reader: Reader): Promise<Lobby> {
  const { playerId, clubId } = reader;
  const isStaff = hasRole(reader.role, 'staff');
  const inLobby = eq(messages.tournamentId, tournamentId);
  const isNew = sql`${messages.seq} > coalesce((select seq from ${chatReads} where tournament_id = ${tournamentId} and player_id = ${playerId}), 0)`;
  const isFromOthers = and(
    sql`${messages.authorId} <> ${playerId}`,
    notInArray(messages.authorId, blockedPlayers(db, reader)),
  );

  const [pinned, unread, myVotes, blocked, muted, reported] = await Promise.all([
    select(db, tournamentId, sql`${messages.isPinned}`, MOST_PINNED),
    db
      .select({ seq: messages.seq })
      .from(messages)
      .where(and(inLobby, isNew, isFromOthers, isNotNull(messages.body)))
      .limit(MOST_UNREAD_COUNTED),
    db
      .select({ id: votes.messageId, choice: votes.optionIndex })
      .from(votes)
      .innerJoin(messages, eq(messages.id, votes.messageId))
      .where(and(inLobby, eq(votes.playerId, playerId))),
    blockedPlayers(db, reader),
    db
      .select({ id: players.id })
      .from(mutes)
      .innerJoin(players, eq(players.id, mutes.playerId))
      .where(isStaff ? eq(players.clubId, clubId) : eq(players.id, playerId)),
    isStaff
      ? select(
          db,
          tournamentId,
          and(isNotNull(messages.body), inArray(messages.id, db.select({ id: reports.messageId }).from(reports))),
          PAGE,
        )
      : [],
  ]);
  return {
    pinned,
    reported,
    unread: unread.length,
    myVotes: Object.fromEntries(myVotes.map(({ id, choice }) => [id, choice])),
    blockedPlayerIds: blocked.map(({ id }) => id),
    mutedPlayerIds: muted.map(({ id }) => id),
  };
}

export async function markRead(db: Db, tournamentId: string, playerId: string, seq: number): Promise<void> {
  await db
    .insert(chatReads)
    .values({ tournamentId, playerId, seq })
    .onConflictDoUpdate({
      target: [chatReads.tournamentId, chatReads.playerId],
      set: { seq: sql`greatest(${chatReads.seq}, ${seq})` },
    });
}
