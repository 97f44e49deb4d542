import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useApiQuery } from '../../data';
import { ChoiceField, type FieldProps } from '../../ui';

/** Draws nothing for a club with no leagues. */
export function LeagueField<Values extends FieldValues>({
  clubId,
  ...field
}: Omit<FieldProps<Values>, 'label'> & { clubId: string }): ReactNode {
  const leagues = useApiQuery('GET /clubs/:clubId/leagues', { clubId }).data?.items ?? [];
  return (
    leagues.length > 0 && (
      <ChoiceField
        {...field}
        label="League"
        options={[[null, 'None'], ...leagues.map(({ id, name }) => [id, name] as const)]}
      />
    )
  );
}
