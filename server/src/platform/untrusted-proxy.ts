import type { FastifyInstance } from 'fastify';

/** Behind a proxy that is not trusted all users share one limit, and nothing else would say so. */
export function warnOfUntrustedProxy(api: FastifyInstance): void {
  let warned = false;
  api.addHook('onRequest', (request, _reply, done) => {
    // `ips` is the peer, followed by the addresses that trusted proxies vouch for.
    if (!warned && request.headers['x-forwarded-for'] && request.ips?.length === 1) {
      warned = true;
      request.log.warn(
        'X-Forwarded-For came from a peer that TRUST_PROXY does not name, and is ignored. ' +
          'If that is your proxy, add it: until then all its users share one rate limit.',
      );
    }
    done();
  });
}
