import multipart from '@fastify/multipart';
import {
  errorBodySchema,
  SPREADSHEET_TYPE,
  spreadsheetFile,
  UPLOAD_FIELD,
  type Access,
  type Endpoint,
  type EndpointInput,
  type EndpointResult,
} from '@yuzhny-stol/contract';
import type {
  FastifyInstance,
  FastifyRequest,
  FastifySchema,
  RouteOptions as FastifyRoute,
} from 'fastify';
import { z } from 'zod';
import type { Caller } from './actor';
import { encodeAnswer, type Answer } from './answers';
import { readUpload } from './read-upload';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    /** A route needs sign-in unless this says otherwise. */
    access?: Access;
  }
}

type RouteInput<E extends Endpoint> = EndpointInput<E> & {
  ip: string;
  caller: E['access'] extends 'public' | 'optional' ? Caller | null : Caller;
} & (E extends { uploadLimit: number } ? { body: Buffer } : unknown);
type RouteOutput<E extends Endpoint> =
  EndpointResult<E> extends Record<string, never>
    ? Promise<void>
    : Answer<EndpointResult<E>> | Promise<Answer<EndpointResult<E>>>;

interface RouteOptions {
  /** A write waits until this process's caches have heard of it, unless no cache holds it. */
  touchesNoCache?: boolean;
}

/** Mounts one of the contract's endpoints, with its guard, its parsing and its description. */
export type Serve = <E extends Endpoint>(
  endpoint: E,
  handle: (input: RouteInput<E>) => RouteOutput<E>,
  options?: RouteOptions,
) => void;

const binary = z.string().meta({ format: 'binary' });
const spreadsheetContent = { content: { [SPREADSHEET_TYPE]: { schema: binary } } };
const spreadsheetHeaders = {
  'content-type': SPREADSHEET_TYPE,
  'content-disposition': 'attachment',
  'cache-control': 'no-store',
};

function describe(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, headers, body, response, status = 200 } = endpoint;
  return {
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }, ...(access === 'optional' ? [{}] : [])],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    response: {
      [status]: response === spreadsheetFile ? spreadsheetContent : response,
      default: errorBodySchema,
    },
  };
}

/** In a scope of its own, so that no other call takes multipart bodies. The file becomes `body`. */
function mountUpload(api: FastifyInstance, route: FastifyRoute, limit: number): void {
  api.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    await scope.register(multipart);
    const body = z.object({ [UPLOAD_FIELD]: binary.optional() }).nullish();
    scope.route({
      ...route,
      schema: { ...route.schema, consumes: ['multipart/form-data'], body },
      preHandler: async (request) => void (request.body = await readUpload(request, limit)),
    });
  });
}

interface RouterParts {
  /** Who the header names. Refuses anyone who lacks the access. */
  admit(authorization: string | undefined, access: Exclude<Access, 'public'>): Promise<Caller>;
  /** Resolves once this process's caches have heard of every write so far. */
  caughtUp(): Promise<void>;
}

export function createRouter(api: FastifyInstance, { admit, caughtUp }: RouterParts): Serve {
  api.decorateRequest('caller', null);
  api.addHook('onRoute', (route) => {
    const access = route.config?.access ?? 'user';
    if (access === 'public') return;
    const guard = async (request: FastifyRequest): Promise<void> => {
      if (access === 'optional' && !request.headers.authorization) return;
      request.caller = await admit(request.headers.authorization, access);
    };
    route.onRequest = [guard, route.onRequest ?? []].flat();
  });

  return (endpoint, handle, { touchesNoCache = endpoint.method === 'GET' } = {}) => {
    const route: FastifyRoute = {
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access },
      schema: describe(endpoint),
      handler: async (request, reply) => {
        // The schemas above have parsed these parts, and the guard has set the caller.
        const result: unknown = await handle(request as unknown as RouteInput<typeof endpoint>);
        if (!touchesNoCache) await caughtUp();
        if (endpoint.response === spreadsheetFile)
          return reply.headers(spreadsheetHeaders).send(result);
        return encodeAnswer(result ?? {}, request, reply.code(endpoint.status ?? 200));
      },
    };
    if (endpoint.uploadLimit) mountUpload(api, route, endpoint.uploadLimit);
    else api.route(route);
  };
}
