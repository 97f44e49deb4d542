import type { Player } from '@poker/contract';
import { plural } from '@poker/rules';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, Disclosure, ListItem, Sheet, Text } from '../../ui';
import { PlayerPicker } from '../members';

interface Props {
  names: string[];
  roster: Player[];
  playerIdOf: (name: string) => string | null;
  onMatch: (name: string, playerId: string | null) => void;
}

export function NameMatches({ names, roster, playerIdOf, onMatch }: Props): ReactNode {
  const [open, setOpen] = useState<string>();
  const known = names.filter(playerIdOf).length;

  function match(playerId: string | null): void {
    if (open !== undefined) onMatch(open, playerId);
    setOpen(undefined);
  }

  return (
    <>
      <Disclosure title="Names" summary={`${known} in the club · ${plural(names.length - known, 'new guest')}`}>
        <View>
          {names.map((name) => {
            const player = roster.find(({ id }) => id === playerIdOf(name));
            return (
              <ListItem
                key={name}
                title={name}
                trailing={<Text tone={player ? 'good' : 'muted'}>{player?.name ?? 'New guest'}</Text>}
                onPress={() => setOpen(name)}
              />
            );
          })}
        </View>
      </Disclosure>
      {open !== undefined && (
        <Sheet title={`Who is ${open}?`} onClose={() => setOpen(undefined)}>
          <Button label="A new guest" onPress={() => match(null)} />
          <PlayerPicker players={roster} onPick={({ id }) => match(id)} />
        </Sheet>
      )}
    </>
  );
}
