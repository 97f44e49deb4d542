import { applyUpdate } from '@poker/client';
import type { Tournament } from '@poker/contract';
import { durationMs, formatBlinds, formatCountdown, formatSeat, levelName, readClock } from '@poker/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { Armchair, ChevronRight } from 'lucide-react-native';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Loaded, queryClient, queryKeyOf, serverNow, useApiQuery, useIsOnline, useLiveGroup } from '../../data';
import { CARD_RADIUS, FIXED, Row, Text, Touchable } from '../../ui';

const ROUTE = 'GET /tournaments/:tournamentId';
const { onFelt } = FIXED;
const ink = { color: onFelt.text };

export function LiveNow({ tournamentId }: { tournamentId: string }): ReactNode {
  const query = useApiQuery(ROUTE, { tournamentId });
  useLiveGroup(`tournament:${tournamentId}`, (event) => {
    if (event.type !== 'tournament') return;
    const key = queryKeyOf(ROUTE, { tournamentId });
    const held = queryClient.getQueryData<Tournament>(key);
    const updated = held && applyUpdate(held, event);
    if (updated) queryClient.setQueryData(key, updated);
    else void query.refetch();
  });
  return <Loaded query={query}>{(tournament) => <Banner tournament={tournament} />}</Loaded>;
}

function Banner({ tournament }: { tournament: Tournament }): ReactNode {
  const { tableNo, seatNo } = tournament.entries.find(({ playerId }) => playerId === tournament.me.playerId) ?? {};
  const state = tournament.status === 'paused' ? 'Paused' : 'Live now';
  return (
    <Touchable role="link" onPress={() => router.push(`/tournaments/${tournament.id}/clock`)}>
      <LinearGradient colors={FIXED.felt} style={{ padding: 18, gap: 8, borderRadius: CARD_RADIUS }}>
        <Row style={{ justifyContent: 'space-between' }}>
          <Text variant="label" style={{ color: onFelt.good, flexShrink: 1 }}>
            ● {useIsOnline() ? state : `${state} · may be stale`}
          </Text>
          <Text variant="caption" style={ink}>
            {tournament.playersLeft} of {tournament.playerCount} left
          </Text>
        </Row>
        <Text variant="heading" style={ink}>
          {tournament.name}
        </Text>
        <Countdown tournament={tournament} />
        <Row style={{ marginTop: 4 }}>
          <Armchair size={18} color={onFelt.text} />
          <Text variant="strong" style={[ink, { flex: 1 }]}>
            {tableNo && seatNo ? formatSeat({ tableNo, seatNo }) : 'Open the clock'}
          </Text>
          <ChevronRight size={18} color={onFelt.text} />
        </Row>
      </LinearGradient>
    </Touchable>
  );
}

function Countdown({ tournament: { clock, blindStructure } }: { tournament: Tournament }): ReactNode {
  const [nowMs, setNowMs] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverNow()), 250);
    return () => clearInterval(timer);
  }, []);
  const { index, level, remainingMs } = readClock(clock, blindStructure, nowMs);
  return (
    <>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'space-between', alignItems: 'flex-end' }}>
        <Text variant="clock" style={ink}>
          {formatCountdown(remainingMs)}
        </Text>
        <View style={{ alignItems: 'flex-end', paddingBottom: 8 }}>
          <Text variant="label" style={ink}>
            {levelName(blindStructure, index)}
          </Text>
          {!level.isBreak && (
            <Text variant="heading" style={ink}>
              {formatBlinds(level)}
            </Text>
          )}
        </View>
      </Row>
      <View style={{ height: 5, borderRadius: 3, overflow: 'hidden', backgroundColor: onFelt.line }}>
        <View
          style={{
            flex: 1,
            width: `${100 * Math.max(0, 1 - remainingMs / durationMs(level))}%`,
            backgroundColor: FIXED.brass,
          }}
        />
      </View>
    </>
  );
}
