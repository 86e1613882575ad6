import type { ErrorBody, ErrorCode } from '@foyer/domain';

/** The server's refusal of a call, or `offline` when no answer came. */
export class Refusal extends Error {
  readonly code: ErrorCode | 'offline';
  readonly fields: Record<string, string>;
  readonly recordId: string | undefined;

  constructor(body: Omit<ErrorBody, 'code'> & Pick<Refusal, 'code'>) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.recordId = body.recordId;
  }
}

export const isRefusal = (error: unknown, ...codes: Refusal['code'][]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again';
