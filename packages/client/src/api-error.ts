import type { RefusalBody } from '@poker/contract';

/** A request that failed. Its message is fit to show a player. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor(
    /** 0 when our server did not answer. */
    readonly status: number,
    { code, message, field }: RefusalBody,
  ) {
    super(message);
    this.code = code;
    this.field = field;
  }

  /** The server looked at the request and said no, so sending it again will not help. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}
