import {
  errorBodySchema,
  errorStatuses,
  type Endpoint,
  type EndpointResult,
  type ErrorBody,
} from '@yuzhny-stol/contract';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';

export type Route = Pick<Endpoint, 'method' | 'path'>;

export interface CallInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  /** A string or a buffer is sent as it is. */
  body?: object | string;
  ip?: string;
}

/** Calls the real app as one person, and holds every answer to the contract. */
export class TestClient {
  constructor(
    private readonly app: () => FastifyInstance,
    public accessToken?: string,
  ) {}

  send(
    endpoint: Route,
    { params = {}, query = {}, headers, body, ip }: CallInput = {},
  ): Promise<LightMyRequestResponse> {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return this.app().inject({
      method: endpoint.method,
      url: `/api${endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name])))}`,
      query: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...headers,
      },
      body,
      remoteAddress: ip,
    });
  }

  /** Expects success, with no field that the contract does not name. */
  async call<E extends Endpoint>(endpoint: E, input?: CallInput): Promise<EndpointResult<E>> {
    const response = await this.send(endpoint, input);
    expect(response.statusCode, response.body).toBe(endpoint.status ?? 200);
    const body = response.json();
    expect(body).toEqual(endpoint.response.parse(body));
    return body;
  }

  /** Expects a refusal, and returns it. */
  async refusal(endpoint: Route, input?: CallInput): Promise<ErrorBody & { status: number }> {
    const response = await this.send(endpoint, input);
    expect(response.statusCode, response.body).toBeGreaterThanOrEqual(400);
    const error = errorBodySchema.parse(response.json());
    expect(response.statusCode).toBe(errorStatuses[error.code]);
    return { ...error, status: response.statusCode };
  }
}
