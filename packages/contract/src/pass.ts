import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const passEndpoints = {
  'POST /me/pass': {
    summary: 'Replace your pass. The old code stops working',
    access: 'signedIn',
    reply: z.object({ passCode: z.string() }),
  },
} satisfies Endpoints;
