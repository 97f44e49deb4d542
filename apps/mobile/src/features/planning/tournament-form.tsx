import { ApiError } from '@poker/client';
import { settingsProblems } from '@poker/rules';
import { type ReactNode, useEffect, useState } from 'react';
import { refresh, useIsOnline, useTypedForm } from '../../data';
import { Button, DateTimeField, Disclosure, FieldRow, FormError, FormField, LeaveGuard, Screen } from '../../ui';
import { LeagueField } from '../leagues';
import { ExtrasSection } from './extras-section';
import { PayoutsSection } from './payouts-section';
import { type Request, requestOf, schemaFor } from './schema';
import { StructureSection } from './structure-section';
import type { Values } from './values';

interface Props {
  club: { id: string; name: string; currency: string };
  isNew: boolean;
  initial: Values;
  /** Returns what to do once it is saved and the form may be left. */
  save: (request: Request) => Promise<() => void>;
  children?: ReactNode;
}

export function TournamentForm({ club, isNew, initial, save, children }: Props): ReactNode {
  const { currency } = club;
  const form = useTypedForm(schemaFor(currency), initial);
  const { control, formState } = form;
  const [failure, setFailure] = useState<string>();
  const [leave, setLeave] = useState<(() => void) | null>(null);
  useEffect(() => leave?.(), [leave]);

  function refuse(field: string | undefined, message: string): void {
    if (field && field in initial) form.setError(field as keyof Values, { message });
    setFailure(message);
  }

  const submit = form.handleSubmit(
    async (checked) => {
      setFailure(undefined);
      const request = requestOf(checked, currency);
      const [problem] = settingsProblems(request);
      if (problem) return refuse(problem.field, problem.message);
      try {
        const next = await save(request);
        void refresh();
        setLeave(() => next);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        refuse(error.field, error.message);
      }
    },
    () => setFailure('Check the fields marked in red.'),
  );

  const footer = (
    <>
      <FormError message={failure} />
      <Button
        label={isNew ? 'Create tournament' : 'Save changes'}
        variant="primary"
        disabled={!useIsOnline()}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      title={isNew ? 'New tournament' : 'Edit tournament'}
      subtitle={club.name}
      parent={`/clubs/${club.id}`}
      footer={footer}
    >
      <LeaveGuard hasChanges={formState.isDirty && !leave} />
      <FormField control={control} name="name" label="Name" placeholder="Friday Deepstack" autoCapitalize="words" />
      <DateTimeField control={control} name="startsAt" label="Starts" />
      <FieldRow>
        <FormField
          control={control}
          name="buyIn"
          label={`Buy-in (${currency})`}
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormField control={control} name="capacity" label="Capacity" inputMode="numeric" selectTextOnFocus />
      </FieldRow>
      <LeagueField control={control} name="leagueId" clubId={club.id} />
      <StructureSection form={form} clubId={club.id} />
      <PayoutsSection form={form} currency={currency} />
      <ExtrasSection form={form} currency={currency} />
      <Disclosure
        title={isNew ? 'Tables and repeating' : 'Tables'}
        hasError={Boolean(formState.errors.seatsPerTable ?? formState.errors.weeks)}
      >
        <FormField control={control} name="seatsPerTable" label="Seats at a table" inputMode="numeric" />
        {isNew && <FormField control={control} name="weeks" label="Weeks in a row" inputMode="numeric" />}
      </Disclosure>
      {children}
    </Screen>
  );
}
