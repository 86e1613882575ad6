import { errors, type ErrorBody, type ErrorCode } from '@foyer/domain';
import type * as z from 'zod';

/** A call that the API turns down, for a cause in the error table. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody, 'code'>> = {}) {
    super(details.message ?? errors[code].message);
    this.status = errors[code].status;
    this.body = { code, ...details, message: this.message };
  }
}

/** A mistake in how the server was set up or started, told in one line with no stack. */
export class OperatorError extends Error {}

/** A refusal whose message also belongs beside one field. */
export const refusalAt = (
  field: string,
  code: ErrorCode,
  message: string = errors[code].message,
): Refusal => new Refusal(code, { message, fields: { [field]: message } });

export const invalid = (field: string, message: string): Refusal =>
  new Refusal('invalid_input', { message: `${field}: ${message}`, fields: { [field]: message } });

export function invalidInput({ issues }: z.ZodError): Refusal {
  const fields = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  const causes = [...fields].slice(0, 3).map(([field, message]) => `${field}: ${message}`);
  return new Refusal('invalid_input', {
    message: causes.join('; '),
    fields: Object.fromEntries(fields),
  });
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidInput(result.error);
  return result.data;
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal('not_found');
  return value;
}
