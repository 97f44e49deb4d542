import type { TournamentCard } from '@poker/contract';
import { formatMoney } from '@poker/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serverNow, useApiMutation, useIsOnline } from '../../data';
import { Button, Card, Text, type Tone, Touchable, useColors } from '../../ui';

export function TournamentRow({ card }: { card: TournamentCard }): ReactNode {
  const start = new Date(card.startsAt);
  const time = start.toLocaleTimeString(undefined, { timeStyle: 'short' });
  return (
    <Card style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' }}>
      <Touchable
        role="link"
        onPress={() => router.push(`/tournaments/${card.id}`)}
        style={{ flex: 1, minWidth: 170, flexDirection: 'row', alignItems: 'center', gap: 12 }}
      >
        <View
          style={{
            minWidth: 48,
            padding: 6,
            alignItems: 'center',
            borderRadius: 12,
            backgroundColor: useColors().raised,
          }}
        >
          <Text variant="label" tone="muted">
            {start.toLocaleDateString(undefined, { weekday: 'short' })}
          </Text>
          <Text variant="heading">{start.getDate()}</Text>
        </View>
        <View style={{ flex: 1, gap: 2 }}>
          <Text variant="strong">{card.name}</Text>
          <Text variant="caption" tone="muted">
            {time} · {formatMoney(card.buyIn, card.currency)} · {card.fieldSize} of {card.capacity}
          </Text>
        </View>
      </Touchable>
      <Standing card={card} />
    </Card>
  );
}

function Standing({ card }: { card: TournamentCard }): ReactNode {
  const { id: tournamentId, myEntry, entriesCloseAtMs } = card;
  const register = useApiMutation('PUT /tournaments/:tournamentId/registration');
  const isOnline = useIsOnline();
  if (myEntry?.state === 'waitlisted') return <Pill tone="accent" label={`Waitlist #${myEntry.waitlistPos}`} />;
  if (myEntry?.state === 'registered') return <Pill tone="good" label="Registered" />;
  if (myEntry && myEntry.state !== 'unregistered') return <Pill tone="good" label="Checked in" />;
  if (entriesCloseAtMs !== null && entriesCloseAtMs <= serverNow()) return <Pill tone="muted" label="Closed" />;
  return (
    <Button
      label={card.slotsTaken < card.capacity ? 'Register' : 'Join waitlist'}
      variant="primary"
      disabled={!isOnline}
      isBusy={register.isPending}
      onPress={() => register.mutate({ tournamentId })}
    />
  );
}

function Pill({ tone, label }: { tone: Tone; label: string }): ReactNode {
  return (
    <View style={{ paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12, backgroundColor: useColors().raised }}>
      <Text variant="strong" tone={tone} style={{ fontSize: 12 }}>
        {label}
      </Text>
    </View>
  );
}
