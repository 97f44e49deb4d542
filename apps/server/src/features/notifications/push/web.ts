import * as webPush from 'web-push';
import { sharedSecret } from '../../../db/secrets';
import type { Services } from '../../../services';
import { type Outcome, type Push, type PushSender, timeToLiveSec } from './sender';

/** The push services of Chrome, Firefox, Safari and Edge. */
const KNOWN_ORIGIN =
  /^https:\/\/(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|[\w-]+\.push\.apple\.com|[\w-]+\.notify\.windows\.com)$/;
const TIMEOUT_MS = 10_000;

export interface WebSender extends PushSender {
  publicKey: string;
  /** A client chooses the address, so the server calls none but a push service's. */
  mayCall(address: string): boolean;
}

export async function webSender({ db, config: { env, publicUrl } }: Services): Promise<WebSender> {
  const keys: webPush.VapidKeys = JSON.parse(
    await sharedSecret(db, 'web-push-keys', () => JSON.stringify(webPush.generateVAPIDKeys())),
  );
  const vapidDetails = {
    ...keys,
    subject: publicUrl?.startsWith('https:') ? publicUrl : 'mailto:no-reply@example.com',
  };

  function mayCall(address: string): boolean {
    const origin = URL.canParse(address) ? new URL(address).origin : '';
    return KNOWN_ORIGIN.test(origin) || (origin.startsWith('http') && origin === env.WEB_PUSH_ORIGIN);
  }

  async function sendOne(push: Push): Promise<Outcome> {
    const { to, title, body, data } = push;
    if (!push.keys || !mayCall(to)) return { status: 'dead' };
    const request = webPush.generateRequestDetails(
      { endpoint: to, keys: push.keys },
      JSON.stringify({ title, body, data }),
      { vapidDetails, TTL: timeToLiveSec(push), urgency: 'high' },
    );
    const {
      status,
      headers,
      body: rest,
    } = await fetch(to, { ...(request as RequestInit), redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) });
    await rest?.cancel();
    if (status === 429 || status >= 500)
      return { status: 'failed', retryAfterMs: Math.min(3_600, Number(headers.get('retry-after')) || 0) * 1000 };
    return { status: status < 300 ? 'sent' : status === 404 || status === 410 ? 'dead' : 'refused' };
  }

  return {
    publicKey: keys.publicKey,
    mayCall,
    send: (pushes) => Promise.all(pushes.map((push) => sendOne(push).catch((): Outcome => ({ status: 'failed' })))),
  };
}
