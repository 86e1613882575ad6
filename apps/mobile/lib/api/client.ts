import { errors, type ErrorBody } from '@foyer/domain';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { useSessionStore } from '../stores/session-store';
import { Refusal } from '../utils/refusal';
import { apiAddress, setReachable } from './connection';
import { forgetSession } from './session';

const client = create({ baseURL: apiAddress, timeout: 20_000 });

function toRefusal(error: unknown): Refusal {
  const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  // A proxy answers 502 to 504 for a server that is down.
  const reachable = response !== undefined && response.status < 502;
  setReachable(reachable);
  if (!reachable) {
    return new Refusal({
      code: 'offline',
      message: "Can't reach the server. Try again when you're back online",
    });
  }
  if (response.data?.code) return new Refusal(response.data);
  const code = response.status === 413 ? 'too_large' : 'internal';
  return new Refusal({ code, message: errors[code].message });
}

export const authorization = (token: string | null): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

async function send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const { token } = useSessionStore.getState();
  const outcome = await client
    .request<Answer>({ ...config, headers: { ...config.headers, ...authorization(token) } })
    .catch(toRefusal);

  // An answer for someone who has since signed out must never be drawn or stored.
  if (useSessionStore.getState().token !== token) {
    throw new Refusal({ code: 'signed_out', message: errors.signed_out.message });
  }
  if (outcome instanceof Refusal) {
    if (token && ['signed_out', 'inactive'].includes(outcome.code))
      void forgetSession(outcome.message);
    throw outcome;
  }
  setReachable(true);
  return outcome.data;
}

export const http = {
  get: <Answer>(url: string, params?: object) => send<Answer>({ url, params }),
  post: <Answer = void>(url: string, data: object = {}, config?: AxiosRequestConfig) =>
    send<Answer>({ method: 'POST', url, data, ...config }),
  patch: <Answer>(url: string, data: object) => send<Answer>({ method: 'PATCH', url, data }),
  delete: <Answer = void>(url: string) => send<Answer>({ method: 'DELETE', url }),
};

/** Makes a create safe to repeat. */
export const once = (key: string): AxiosRequestConfig => ({ headers: { 'Idempotency-Key': key } });
