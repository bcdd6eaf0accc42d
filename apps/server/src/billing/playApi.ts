import { SignJWT } from 'jose';
import { z } from 'zod';
import { callService, serviceFailed } from '../http/outbound.ts';
import { badReceipt } from './ledger.ts';
import type { GoogleSettings } from './settings.ts';

const SERVICE = 'Google Play';
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
    }),
  ),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  testPurchase: z.object({}).optional(),
});

interface PlayApi {
  subscription(token: string): Promise<z.output<typeof subscriptionSchema>>;
  acknowledge(productId: string, token: string): Promise<void>;
}

export async function signInToPlay(settings: GoogleSettings, now: number): Promise<PlayApi> {
  const account = settings.GOOGLE_PLAY_KEY_FILE;
  const nowS = Math.floor(now / 1000);
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(nowS)
    .setExpirationTime(nowS + 3600)
    .sign(account.private_key);
  const grant = await callService(SERVICE, account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  const { access_token } = grant.read(z.object({ access_token: z.string() }));
  const headers = { authorization: `Bearer ${access_token}` };
  const base = `${settings.GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE}/purchases`;

  return {
    async subscription(token) {
      // The token becomes part of a path.
      if (!/^[\w-][\w.-]*$/.test(token)) throw badReceipt();
      const url = `${base}/subscriptionsv2/tokens/${token}`;
      const reply = await callService(SERVICE, url, { headers });
      if (UNKNOWN_TOKEN_STATUSES.includes(reply.status)) throw badReceipt();
      return reply.read(subscriptionSchema);
    },
    async acknowledge(productId, token) {
      const url = `${base}/subscriptions/${productId}/tokens/${token}:acknowledge`;
      const { status } = await callService(SERVICE, url, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: '{}',
      });
      if (status >= 300) throw serviceFailed(SERVICE);
    },
  };
}
