import type { ReactNode } from 'react';
import { Loaded, linkTo, useApiMutation, useApiQuery } from '../../data';
import { SharedLink, Sheet } from '../../ui';

export function InviteSheet({ clubId, onClose }: { clubId: string; onClose: () => void }): ReactNode {
  const link = useApiQuery('GET /clubs/:clubId/invite-link', { clubId });
  const create = useApiMutation('POST /clubs/:clubId/invite-link');
  const revoke = useApiMutation('DELETE /clubs/:clubId/invite-link');
  return (
    <Sheet title="Invite players" onClose={onClose}>
      <Loaded query={link}>
        {({ code }) => (
          <SharedLink
            url={code && linkTo(`/join/${code}`)}
            explanation="Anyone who opens the link, or scans its code, can join the club."
            isBusy={create.isPending || revoke.isPending}
            onCreate={() => create.mutate({ clubId })}
            onRevoke={() => revoke.mutate({ clubId })}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
