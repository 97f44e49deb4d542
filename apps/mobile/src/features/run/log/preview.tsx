import {
  type ActionRequest,
  changedEntries,
  describeRefusal,
  type EntryChange,
  type Floor,
  type FloorEntry,
  formatPoints,
  ordinal,
  record,
  summarise,
} from '@poker/rules';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Button, FormError, ListItem, Text } from '../../../ui';
import { type Desk, useDesk } from '../../floor';
import { usePoints } from './use-points';

const SHOWN = 25;

/** Tries a correction on a copy of the log, and shows what it would do before it is recorded. */
export function Preview({ request, onBack }: { request: ActionRequest; onBack: () => void }): ReactNode {
  const desk = useDesk();
  const { ledger, act } = desk;
  const outcome = useMemo(
    () => record(ledger, request, { id: 'preview', atMs: ledger.latestAtMs, actorId: null }, () => 0),
    [ledger, request],
  );
  return (
    <>
      {outcome.ok ? (
        <Changes after={outcome.ledger.floor} />
      ) : (
        <FormError message={describeRefusal(outcome.refusal, desk)} />
      )}
      {outcome.ok && <Button label="Confirm" variant="primary" onPress={() => act(request)} />}
      <Button label="Go back" variant="quiet" onPress={onBack} />
    </>
  );
}

function Changes({ after }: { after: Floor }): ReactNode {
  const desk = useDesk();
  const { floor, nameOf, money } = desk;
  const [was, now] = [summarise(floor), summarise(after)];
  const changes = changedEntries(floor, after);
  const pointsOn = usePoints(desk.tournament);
  const [pointsBefore, pointsAfter] = [pointsOn(floor), pointsOn(after)];
  const points = ({ playerId }: EntryChange): string | null =>
    arrow('Points', formatPoints(pointsBefore.get(playerId) ?? 0), formatPoints(pointsAfter.get(playerId) ?? 0));
  const overall = [
    arrow('Status', was.status, now.status),
    arrow('Prize pool', money(was.prizePool), money(now.prizePool)),
  ].filter((line) => line !== null);
  return (
    <View>
      {overall.map((line) => (
        <ListItem key={line} title={line} tone="accent" />
      ))}
      {changes.slice(0, SHOWN).map((change) => (
        <ListItem
          key={change.playerId}
          title={nameOf(change.playerId)}
          detail={[describeChange(change, desk), points(change)].filter(Boolean).join('\n')}
        />
      ))}
      {changes.length > SHOWN && <Text tone="muted">And {changes.length - SHOWN} more.</Text>}
      {changes.length === 0 && <Text tone="muted">Nobody’s place or winnings change.</Text>}
    </View>
  );
}

function describeChange({ before, after }: EntryChange, { money }: Desk): string {
  const amounts = (label: string, field: 'winnings' | 'bounties' | 'spent'): string | null =>
    arrow(label, money(before?.[field] ?? 0), money(after?.[field] ?? 0));
  return [
    arrow('Place', standing(before), standing(after)),
    amounts('Prize', 'winnings'),
    amounts('Bounties', 'bounties'),
    amounts('Paid in', 'spent'),
    arrow('Knockouts', before?.knockouts ?? 0, after?.knockouts ?? 0),
  ]
    .filter(Boolean)
    .join('\n');
}

function standing(entry: FloorEntry | null): string {
  if (!entry) return 'not entered';
  return entry.place ? `${entry.tieSize > 1 ? 'tied ' : ''}${ordinal(entry.place)}` : 'still in';
}

const arrow = <Value,>(label: string, before: Value, after: Value): string | null =>
  before === after ? null : `${label}: ${before} → ${after}`;
