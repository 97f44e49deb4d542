import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ChoiceField, Disclosure, FieldRow, FormError, FormField } from '../../ui';
import type { PlanForm } from './values';

const COMEBACKS = [
  ['none', 'None'],
  ['rebuy', 'Rebuys'],
  ['reEntry', 'Re-entries'],
] as const;
const ADD_ONS = [
  [false, 'No add-on'],
  [true, 'Add-on'],
] as const;

export function ExtrasSection({ form, currency }: { form: PlanForm; currency: string }): ReactNode {
  const { control } = form;
  const [comeback, hasAddOn, bounty, closingLevel] = useWatch({
    control,
    name: ['comeback', 'hasAddOn', 'bounty', 'closingLevel'],
  });
  const { errors } = useFormState({ control });
  const summary = [
    { none: 'Freezeout', rebuy: 'Rebuys', reEntry: 'Re-entries' }[comeback],
    hasAddOn && 'add-on',
    bounty && 'bounty',
    closingLevel && `closes after level ${closingLevel}`,
  ];
  return (
    <Disclosure
      title="Rebuys, bounties and fees"
      summary={summary.filter(Boolean).join(' · ')}
      hasError={Boolean(errors.rebuy ?? errors.addOn ?? errors.bounty ?? errors.fee ?? errors.closingLevel)}
    >
      <ChoiceField control={control} name="comeback" label="Coming back in" options={COMEBACKS} />
      {comeback !== 'none' && (
        <OfferFields form={form} name="rebuy" noun={comeback === 'rebuy' ? 'Rebuy' : 'Re-entry'} />
      )}
      <FormError message={errors.rebuy?.message} />
      <ChoiceField control={control} name="hasAddOn" label="Extra chips" options={ADD_ONS} />
      {hasAddOn && <OfferFields form={form} name="addOn" noun="Add-on" />}
      <FormField
        control={control}
        name="closingLevel"
        label="Entries, rebuys and add-ons close after level"
        placeholder="When staff close them"
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="bounty"
        label={`Bounty, out of the buy-in (${currency})`}
        placeholder="None"
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="fee"
        label={`Club’s fee, out of the buy-in (${currency})`}
        placeholder="None"
        inputMode="decimal"
      />
    </Disclosure>
  );
}

function OfferFields({
  form: { control },
  name,
  noun,
}: {
  form: PlanForm;
  name: 'rebuy' | 'addOn';
  noun: string;
}): ReactNode {
  const [buyIn, stack] = useWatch({ control, name: ['buyIn', 'startingChips'] });
  return (
    <FieldRow>
      <FormField
        control={control}
        name={`${name}.price`}
        label={`${noun} price`}
        placeholder={buyIn}
        inputMode="decimal"
      />
      <FormField
        control={control}
        name={`${name}.chips`}
        label={`${noun} chips`}
        placeholder={stack}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name={`${name}.limit`}
        label={`${noun} limit`}
        placeholder="None"
        inputMode="numeric"
      />
    </FieldRow>
  );
}
