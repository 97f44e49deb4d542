import type { IdentityProof, Provider } from '@poker/contract';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { Platform } from 'react-native';
import { linkTo, useApiQuery } from '../../data';
import { proveWithApple } from '../../device/apple-sign-in';

export const PROVIDER_NAMES: Record<Provider, string> = { google: 'Google', microsoft: 'Microsoft', apple: 'Apple' };

const OFFERED: Provider[] = Platform.OS === 'ios' ? ['apple', 'google', 'microsoft'] : ['google', 'microsoft'];

export function useProviders(): { provider: Provider; isAvailable: boolean }[] {
  const available = useApiQuery('GET /auth/providers').data?.available;
  return OFFERED.map((provider) => ({ provider, isAvailable: available?.includes(provider) ?? true }));
}

/** Null if the person backs out. */
export async function prove(provider: Provider): Promise<IdentityProof | null> {
  if (provider === 'apple') return proveWithApple();
  const request = new AuthRequest({
    clientId: 'app',
    redirectUri: makeRedirectUri({ path: 'auth/done', native: 'pokercompanion://auth/done' }),
  });
  const result = await request.promptAsync({ authorizationEndpoint: linkTo(`/oauth/${provider}/start`) });
  if (result.type === 'success') return { code: result.params.code ?? '', verifier: request.codeVerifier ?? '' };
  if (result.type === 'error' && result.params.error !== 'access_denied')
    throw new Error(`${PROVIDER_NAMES[provider]} sign-in did not work. Try again.`);
  return null;
}
