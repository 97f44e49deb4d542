import { router, useLocalSearchParams } from 'expo-router';
import { ScanLine } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data';
import { IconButton, Screen, Segments } from '../../ui';
import { DisplayLinkButton } from '../display';
import { DeskProvider, useFloor } from '../floor';
import { CashTab } from './cash/cash-tab';
import { ClockCard } from './clock-card';
import { LogTab } from './log/log-tab';
import { PlayersTab } from './players/players-tab';
import { Prompts } from './prompts';
import { TablesTab } from './tables/tables-tab';

const TABS = { Players: PlayersTab, Tables: TablesTab, Cash: CashTab, Log: LogTab };
const TAB_NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export function RunScreen(): ReactNode {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const query = useFloor(tournamentId);
  const tournament = query.data?.tournament;
  const [tab, setTab] = useState<keyof typeof TABS>('Players');
  const Tab = TABS[tab];
  const scan = (): void => router.push(`/clubs/${tournament?.clubId}/scan?tournamentId=${tournamentId}`);
  const top = (
    <>
      <ClockCard />
      <Prompts />
      <Segments options={TAB_NAMES} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen
      title="Run tournament"
      subtitle={tournament?.name}
      parent={`/tournaments/${tournamentId}`}
      actions={
        tournament && (
          <>
            <DisplayLinkButton tournamentId={tournamentId} />
            <IconButton label="Scan passes" icon={ScanLine} onPress={scan} />
          </>
        )
      }
      holdsList
    >
      <Loaded query={query}>
        {(desk) => (
          <DeskProvider desk={desk}>
            <Tab top={top} />
          </DeskProvider>
        )}
      </Loaded>
    </Screen>
  );
}
