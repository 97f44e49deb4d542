import type { Club, Player } from '@poker/contract';
import { ROLES } from '@poker/rules';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../data';
import { Button, Chip, Chips, ConfirmDialog, Sheet, Text } from '../../ui';
import { ROLE_NAMES } from './roles';

export function MemberSheet({ club, player, onClose }: { club: Club; player: Player; onClose: () => void }): ReactNode {
  const ids = { clubId: club.id, playerId: player.id };
  const [isAsking, setIsAsking] = useState(false);
  const setRole = useApiMutation('PUT /clubs/:clubId/players/:playerId/role', { onError: () => undefined });
  const remove = useApiMutation('DELETE /clubs/:clubId/players/:playerId');

  if (isAsking) {
    return (
      <ConfirmDialog
        title={`Remove ${player.name}?`}
        message="They lose their registrations and can no longer see the club. Their results stay."
        confirmLabel="Remove"
        onConfirm={() => remove.mutate(ids)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={player.name} error={setRole.error?.message} onClose={onClose}>
      {club.role === 'owner' && !player.isGuest && (
        <>
          <Chips label="Role">
            {ROLES.map((role) => (
              <Chip
                key={role}
                label={ROLE_NAMES[role]}
                isChosen={role === player.role}
                onPress={() => setRole.mutate({ ...ids, body: { role } })}
              />
            ))}
          </Chips>
          <Text variant="caption" tone="muted">
            Staff run tournaments and edit the club. Owners also set roles.
          </Text>
        </>
      )}
      {player.id !== club.myPlayerId && (
        <Button label="Remove from club" variant="danger" onPress={() => setIsAsking(true)} />
      )}
    </Sheet>
  );
}
