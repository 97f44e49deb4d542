import { z } from 'zod';
import { email, newPassword, session } from './accounts';
import type { Endpoints } from './endpoint';
import { line } from './fields';

const code = line({ min: 1, max: 64 });

export const mailEndpoints = {
  'POST /auth/forgot-password': {
    summary: 'Mail a reset link, if the address has an account',
    access: 'public',
    body: z.object({ email }),
  },
  'POST /auth/reset-password': {
    summary: 'Set a password with a reset link’s code, ending every session',
    access: 'public',
    body: z.object({ code, password: newPassword }),
    reply: session,
  },
  'POST /me/verification': { summary: 'Mail a link that verifies your address', access: 'signedIn' },
  'POST /me/verified-email': {
    summary: 'Verify your address with that link’s code',
    access: 'signedIn',
    body: z.object({ code }),
  },
  'POST /clubs/:clubId/invitations': { summary: 'Invite someone by email', access: 'staff', body: z.object({ email }) },
} satisfies Endpoints;
