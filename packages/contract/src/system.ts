import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const systemEndpoints = {
  'GET /health': {
    summary: 'Whether the server and its database answer',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
} satisfies Endpoints;
