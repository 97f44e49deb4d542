export { FORMULA_VALUES } from './formula';
export * from './scoring';
export * from './standings';
