import type { Player } from '@poker/contract';
import { plainName, plural } from '@poker/rules';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Disclosure, ListItem, SearchField, Sheet, Text } from '../../ui';

const SUGGESTED = 20;

interface Props {
  names: string[];
  roster: Player[];
  playerIdOf: (name: string) => string | null;
  onMatch: (name: string, playerId: string | null) => void;
}

export function NameMatches({ names, roster, playerIdOf, onMatch }: Props): ReactNode {
  const [open, setOpen] = useState<string>();
  const [search, setSearch] = useState('');
  const known = names.filter(playerIdOf).length;

  function match(playerId: string | null): void {
    if (open !== undefined) onMatch(open, playerId);
    setOpen(undefined);
    setSearch('');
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
          <SearchField label="Find a player" value={search} onChange={setSearch} />
          <View>
            <ListItem title="A new guest" onPress={() => match(null)} />
            {roster
              .filter(({ name }) => plainName(name).includes(plainName(search)))
              .slice(0, SUGGESTED)
              .map(({ id, name }) => (
                <ListItem key={id} title={name} onPress={() => match(id)} />
              ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
