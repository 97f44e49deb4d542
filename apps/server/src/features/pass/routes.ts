import type { Feature } from '../../feature';
import { resetPass } from './reset';

export const passFeature: Feature = ({ db }) => ({
  handlers: { 'POST /me/pass': ({ session }) => resetPass(db, session.userId) },
});
