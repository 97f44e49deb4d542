import type { Feature } from '../../feature';
import { deleteAccount } from './deletion';
import { gatherData } from './my-data';
import { changePassword, checkPassword, createPasswordAccount, resetPassword } from './passwords';
import { loadMe, rename } from './profile';
import { signOut } from './sign-out';

export const accountsFeature: Feature = ({ db, sessions }) => ({
  handlers: {
    'POST /auth/sign-up': async ({ body }) => sessions.begin(db, await createPasswordAccount(db, body)),
    'POST /auth/sign-in': async ({ body }) => sessions.begin(db, await checkPassword(db, body)),
    'POST /auth/sign-out': ({ session }) => signOut(db, session),
    'POST /auth/reset-password': async ({ body }) => sessions.begin(db, await resetPassword(db, body)),
    'PUT /me/password': ({ session, body }) => changePassword(db, session, body),
    'GET /me/data': ({ session }) => gatherData(db, session.userId),
    'DELETE /me': ({ session }) => deleteAccount(db, session.userId),
    'GET /me': ({ session }) => loadMe(db, session.userId),
    'PATCH /me': ({ session, body }) => rename(db, session.userId, body.displayName),
  },
});
