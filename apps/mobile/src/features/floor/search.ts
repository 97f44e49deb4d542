/** So that “jose” finds José. */
export const plainName = (name: string): string =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export const matches = (name: string, search: string): boolean =>
  !search || plainName(name).includes(plainName(search));

export const compareNames = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;
