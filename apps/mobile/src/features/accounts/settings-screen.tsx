import { yupResolver } from '@hookform/resolvers/yup';
import type { Me } from '@poker/contract';
import { LogOut } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Loaded, showOnForm, signOut, signOutWarnings, useApiMutation, useApiQuery } from '../../data';
import { Button, ConfirmDialog, FormError, FormField, Screen, Section, showToast, Text } from '../../ui';
import { BlockedPeople } from '../chat';
import { nameSchema } from './schemas';

export function SettingsScreen(): ReactNode {
  const me = useApiQuery('GET /me');
  return (
    <Screen title="Settings">
      <Section title="Profile">
        <Loaded query={me}>{(loaded) => <NameForm me={loaded} />}</Loaded>
      </Section>
      <Section title="Account">
        {me.data?.email && <Text tone="muted">Signed in as {me.data.email}</Text>}
        <SignOutButton />
      </Section>
      <BlockedPeople />
    </Screen>
  );
}

function NameForm({ me }: { me: Me }): ReactNode {
  const form = useForm({ resolver: yupResolver(nameSchema), values: { displayName: me.displayName } });
  const rename = useApiMutation('PATCH /me', {
    onSuccess: () => showToast('Name saved.'),
    onError: (error) => showOnForm(form, error),
  });
  const save = form.handleSubmit((body) => rename.mutate({ body }));
  return (
    <>
      <FormField control={form.control} name="displayName" label="Display name" onSubmitEditing={() => save()} />
      <FormError message={form.formState.errors.root?.message} />
      {form.formState.isDirty && (
        <Button label="Save name" variant="primary" isBusy={rename.isPending} onPress={save} />
      )}
    </>
  );
}

function SignOutButton(): ReactNode {
  const [warning, setWarning] = useState('');
  function ask(): void {
    const warnings = signOutWarnings();
    if (warnings.length > 0) setWarning(warnings.join(' '));
    else void signOut();
  }
  return (
    <>
      <Button label="Sign out" icon={LogOut} onPress={ask} />
      {warning !== '' && (
        <ConfirmDialog
          title="Sign out?"
          message={warning}
          confirmLabel="Sign out anyway"
          onConfirm={signOut}
          onClose={() => setWarning('')}
        />
      )}
    </>
  );
}
