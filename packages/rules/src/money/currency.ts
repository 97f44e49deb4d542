import currencyCodes from 'currency-codes';

/** A whole number of a currency's minor units: cents, pence, yen, fils. */
export type Money = number;

// ISO 4217's table rather than Intl's, which differs between devices for HUF, IDR and others.
const DIGITS = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES: readonly { code: string; name: string }[] = currencyCodes.data.map(({ code, currency }) => ({
  code,
  name: currency,
}));

export const isCurrency = (code: string): boolean => DIGITS.has(code);
export const currencyDigits = (currency: string): number => DIGITS.get(currency) ?? 2;
export const toWholeUnits = (amount: Money, currency: string): number => amount / 10 ** currencyDigits(currency);
export const fromWholeUnits = (units: number, currency: string): Money =>
  Math.round(units * 10 ** currencyDigits(currency));

const formats = new Map<string, Intl.NumberFormat>();

/** "€535" and "€12.63": a whole amount drops its decimals. */
export function formatMoney(amount: Money, currency: string): string {
  const units = toWholeUnits(amount, currency);
  const digits = Number.isInteger(units) ? 0 : currencyDigits(currency);
  const key = `${currency}${digits}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format.format(units);
}
