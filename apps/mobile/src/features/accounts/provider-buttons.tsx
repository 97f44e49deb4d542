import type { Provider } from '@poker/contract';
import { type ReactNode, useState } from 'react';
import { api, beginSession, refresh, showFailure, useApiMutation, useApiQuery } from '../../data';
import { Button, FormError, List, ListItem } from '../../ui';
import { PROVIDER_NAMES, prove, useProviders } from './providers';

export function ProviderButtons(): ReactNode {
  const [failure, setFailure] = useState<string>();

  async function signIn(provider: Provider): Promise<void> {
    setFailure(undefined);
    const body = await prove(provider);
    if (body) await beginSession((await api('POST /auth/identity', { body })).token);
  }

  return (
    <>
      {useProviders().map(({ provider, isAvailable }) => (
        <Button
          key={provider}
          label={
            isAvailable
              ? `Continue with ${PROVIDER_NAMES[provider]}`
              : `${PROVIDER_NAMES[provider]} is unavailable here`
          }
          disabled={!isAvailable}
          onPress={() => signIn(provider).catch(({ message }: Error) => setFailure(message))}
        />
      ))}
      <FormError message={failure} />
    </>
  );
}

export function LinkedSignIns(): ReactNode {
  const linked = useApiQuery('GET /me/identities').data?.linked ?? [];
  const unlink = useApiMutation('DELETE /me/identities/:provider');

  async function link(provider: Provider): Promise<void> {
    const body = await prove(provider);
    if (body) await api('POST /me/identities', { body });
    await refresh('GET /me/identities');
  }

  return (
    <List>
      {useProviders().map(({ provider, isAvailable }) => {
        const [name, isLinked] = [PROVIDER_NAMES[provider], linked.includes(provider)];
        const press = (): unknown => (isLinked ? unlink.mutate({ provider }) : link(provider).catch(showFailure));
        const state = isLinked ? 'Linked' : isAvailable ? 'Not linked' : 'Unavailable on this server';
        return (
          <ListItem
            key={provider}
            title={name}
            detail={state}
            trailing={
              (isLinked || isAvailable) && <Button label={`${isLinked ? 'Unlink' : 'Link'} ${name}`} onPress={press} />
            }
          />
        );
      })}
    </List>
  );
}
