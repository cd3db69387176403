import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build. An unknown path is a deep link, so it gets the app too. */
export async function webApp(app: FastifyInstance, { folder }: { folder: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress);
  await app.register(staticFiles, { root: folder, suppressWarning: true });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
}
