import type { Player } from '@poker/contract';
import { type ReactNode, useState } from 'react';
import { useApiMutation, useApiQuery } from '../../data';
import { Button, Card, ConfirmDialog, Disclosure, FieldRow, FormError, showToast, Text } from '../../ui';
import { PlayerPicker } from './player-picker';

const MERGE = 'POST /clubs/:clubId/players/:playerId/merge';

export function MergeForm({ clubId, guest, roster }: { clubId: string; guest: Player; roster: Player[] }): ReactNode {
  const [into, setInto] = useState<Player>();
  const merge = useApiMutation(MERGE, { onError: () => undefined });
  return (
    <Disclosure title="Merge into another player" summary="If they are in the club twice">
      <FormError message={merge.error?.message} />
      <PlayerPicker players={roster.filter(({ id }) => id !== guest.id)} onPick={setInto} />
      {into && (
        <ConfirmDialog
          title={`Is ${guest.name} the same person as ${into.name}?`}
          message={`All their results and points go to ${into.name}. This cannot be undone.`}
          confirmLabel="Merge"
          onConfirm={() => merge.mutate({ clubId, playerId: guest.id, body: { intoId: into.id } })}
          onClose={() => setInto(undefined)}
        />
      )}
    </Disclosure>
  );
}

export function ClaimButton({
  clubId,
  guest,
  onDone,
}: {
  clubId: string;
  guest: Player;
  onDone: () => void;
}): ReactNode {
  const claim = useApiMutation('PUT /clubs/:clubId/claim', {
    onSuccess() {
      onDone();
      showToast('Asked. The results become yours once staff agree.');
    },
  });
  return (
    <>
      <Text tone="muted">Did you play here as {guest.name} before you had the app?</Text>
      <Button
        label="That was me"
        variant="primary"
        isBusy={claim.isPending}
        onPress={() => claim.mutate({ clubId, body: { guestId: guest.id } })}
      />
    </>
  );
}

export function Claims({ clubId, roster }: { clubId: string; roster: Player[] }): ReactNode {
  const claims = useApiQuery('GET /clubs/:clubId/claims', { clubId }).data?.items ?? [];
  const approve = useApiMutation(MERGE);
  const turnDown = useApiMutation('DELETE /clubs/:clubId/claims/:playerId');
  return claims.map(({ playerId, guestId }) => {
    const [member, guest] = [playerId, guestId].map((wanted) => roster.find(({ id }) => id === wanted)?.name);
    if (!member || !guest) return null;
    return (
      <Card key={playerId}>
        <Text>{`${member} says that they played as the guest ${guest}. Approving gives them those results for good.`}</Text>
        <FieldRow>
          <Button label="Turn down" onPress={() => turnDown.mutate({ clubId, playerId })} />
          <Button
            label="Approve"
            variant="primary"
            isBusy={approve.isPending}
            onPress={() => approve.mutate({ clubId, playerId: guestId, body: { intoId: playerId } })}
          />
        </FieldRow>
      </Card>
    );
  });
}
