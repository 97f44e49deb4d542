import type { Feature } from '../../feature';
import { mailInvitation, mailResetLink, mailVerification, verifyEmail } from './letters';
import { createMailer } from './mailer';

export const mailFeature: Feature = (services) => {
  const { db } = services;
  const mailer = createMailer(services);
  return {
    handlers: {
      'POST /auth/forgot-password': ({ body }) => mailResetLink(db, mailer, body.email),
      'POST /me/verification': ({ session }) => mailVerification(db, mailer, session.userId),
      'POST /me/verified-email': ({ session, body }) => verifyEmail(db, session.userId, body.code),
      'POST /clubs/:clubId/invitations': ({ member, session, body }) =>
        mailInvitation(db, mailer, member, session.userId, body.email),
    },
  };
};
