import { plainName } from '@poker/rules';

export { plainName };

export const matches = (name: string, search: string): boolean =>
  !search || plainName(name).includes(plainName(search));

export const compareNames = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;
