import type { z } from 'zod';
import type { endpoints } from './all-endpoints';

type Table = typeof endpoints;

export type Route = keyof Table;
export type ReadRoute = Extract<Route, `GET ${string}`>;
export type WriteRoute = Exclude<Route, ReadRoute>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R>, string>;
export type AccessOf<R extends Route> = Table[R]['access'];
// biome-ignore lint/suspicious/noConfusingVoidType: it becomes the return type of a handler that sends no reply
export type ReplyOf<R extends Route> = Table[R] extends { reply: infer Schema } ? z.output<Schema> : void;

/** What a handler receives, after validation. */
export type BodyOf<R extends Route> = Table[R] extends { body: infer Schema } ? z.output<Schema> : undefined;
export type QueryOf<R extends Route> = Table[R] extends { query: infer Schema } ? z.output<Schema> : undefined;

/** What a caller sends: the path's parameters by name, beside `query` and `body`. */
export type InputOf<R extends Route> = ParamsOf<R> &
  (Table[R] extends { body: infer Schema } ? { body: z.input<Schema> } : unknown) &
  (Table[R] extends { query: infer Schema } ? { query?: Partial<z.output<Schema>> } : unknown);
