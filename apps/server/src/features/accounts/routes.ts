import type { Feature } from '../../feature';
import { checkPassword, createPasswordAccount } from './passwords';
import { loadMe, rename } from './profile';
import { signOut } from './sign-out';

export const accountsFeature: Feature = ({ db, sessions }) => ({
  handlers: {
    'POST /auth/sign-up': async ({ body }) => sessions.begin(db, await createPasswordAccount(db, body)),
    'POST /auth/sign-in': async ({ body }) => sessions.begin(db, await checkPassword(db, body)),
    'POST /auth/sign-out': ({ session }) => signOut(db, session),
    'GET /me': ({ session }) => loadMe(db, session.userId),
    'PATCH /me': ({ session, body }) => rename(db, session.userId, body.displayName),
  },
});
