import {
  demoSignIn,
  endpoints,
  type Endpoint,
  type EndpointInput,
  type EndpointResult,
  type User,
} from '@yuzhny-stol/contract';

export type Call = <E extends Endpoint>(
  endpoint: E,
  input?: Omit<EndpointInput<E>, 'headers'> & Pick<CallParts, 'headers'>,
) => Promise<EndpointResult<E>>;

/** A user as they were at sign-in, with a way to call the API as them. */
export interface Actor extends User {
  call: Call;
}

interface CallParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: unknown;
}

function caller(accessToken?: string): Call {
  return async (endpoint, input) => {
    const { params = {}, query, headers, body } = (input ?? {}) as CallParts;
    const path = endpoint.path.replace(/:(\w+)/g, (_, name) => params[name]!);
    const origin = process.env.E2E_API_URL ?? process.env.E2E_URL;
    const reply = await fetch(`${origin}/api${path}?${new URLSearchParams(query)}`, {
      method: endpoint.method,
      headers: {
        ...headers,
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${endpoint.method} ${path}: ${await reply.text()}`);
    return reply.json();
  };
}

export const callAsStranger = caller();

export function openSession(phone: string) {
  return callAsStranger(endpoints.verifyCode, { body: { phone, code: demoSignIn.code } });
}

export async function signIn(phone: string, name: string): Promise<Actor> {
  await callAsStranger(endpoints.requestCode, { body: { phone, name } });
  const { user, accessToken } = await openSession(phone);
  return { ...user, call: caller(accessToken) };
}
