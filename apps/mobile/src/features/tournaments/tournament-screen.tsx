import type { Tournament } from '@poker/contract';
import { isClosedAt } from '@poker/rules';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '../../data';
import { ListSlice, Screen, Section, Text } from '../../ui';
import { myEntry, useNow } from '../clock';
import { useFloorView } from '../floor';
import { EntryRow, listedEntries } from './entry-row';
import { Overview } from './overview';
import { RegisterButton } from './register-button';

export function TournamentScreen(): ReactNode {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const query = useFloorView(tournamentId);
  const { data } = query;
  const isClosed = useNow((nowMs) => isClosedAt(data?.entriesCloseAtMs ?? null, nowMs));
  const state = (data && myEntry(data)?.state) ?? 'unregistered';
  const canChange = !isClosed && ['unregistered', 'registered', 'waitlisted'].includes(state);
  return (
    <Screen
      title={data?.name ?? 'Tournament'}
      subtitle={data?.clubName}
      holdsList
      footer={data && canChange && <RegisterButton tournament={data} isEntered={state !== 'unregistered'} />}
    >
      <Loaded query={query}>{(tournament) => <Details tournament={tournament} isClosed={isClosed} />}</Loaded>
    </Screen>
  );
}

function Details({ tournament, isClosed }: { tournament: Tournament; isClosed: boolean }): ReactNode {
  const entries = listedEntries(tournament, isClosed);
  return (
    <FlashList
      data={entries}
      keyExtractor={({ playerId }) => playerId}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 24 }}
      ListHeaderComponentStyle={{ gap: 12, paddingBottom: 12 }}
      ListHeaderComponent={
        <>
          <Overview tournament={tournament} isClosed={isClosed} />
          <Section title={tournament.status === 'finished' ? 'Result' : 'Players'}>
            {entries.length === 0 && (
              <Text tone="muted">{isClosed ? 'Nobody played.' : 'Nobody has registered yet.'}</Text>
            )}
          </Section>
        </>
      }
      renderItem={({ item, index }) => (
        <ListSlice index={index} count={entries.length}>
          <EntryRow entry={item} tournament={tournament} />
        </ListSlice>
      )}
    />
  );
}
