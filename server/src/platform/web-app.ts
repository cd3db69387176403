import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** Expo puts a hash of the content into the name of each bundle, font and picture. */
const hashedName = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

const fileRoutes = ['/_expo/*', '/assets/*', '/:name.:extension'];
const namesFile = /^\/(_expo|assets|\.well-known)(\/|$)|\.\w+$/;

const NOT_BUILT = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Южный стол</title>
<h1>The web app has not been built</h1>
<p>The API is running. Run <code>npm run build:web</code> in the project's root, then reload.</p>`;

const pathOf = (url: string): string => url.replace(/\?.*/s, '');

interface WebAppOptions {
  folder: string;
  publicUrl?: string;
}

/** Serves the app's web build. A path that names no file is a deep link, and gets the app. */
export async function webApp(
  app: FastifyInstance,
  { folder, publicUrl }: WebAppOptions,
): Promise<void> {
  // Browsers honour these only over https, and complain of them on a plain local address.
  const secure = publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  // The build holds each file compressed as well, so no request pays for that.
  await app.register(staticFiles, {
    root: folder,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const sendFile = ({ url }: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const path = decodeURIComponent(pathOf(url));
    return reply.sendFile(path, hashedName.test(path) ? { maxAge: '1y', immutable: true } : {});
  };
  const sendApp = async (_request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> => {
    // With no validator: npm gives every packed file one date, so an upgrade would look unchanged.
    const page = await readFile(join(folder, 'index.html')).catch(() => undefined);
    return reply
      .code(page ? 200 : 503)
      .header('cache-control', 'no-store')
      .type('text/html; charset=utf-8')
      .send(page ?? NOT_BUILT);
  };

  // Not one wildcard route, which would also catch unknown calls under /api.
  for (const route of fileRoutes) app.get(route, sendFile);
  app.get('/index.html', sendApp);
  app.setNotFoundHandler((request, reply) =>
    ['GET', 'HEAD'].includes(request.method) && !namesFile.test(pathOf(request.url))
      ? sendApp(request, reply)
      : reply.code(404).type('text/plain').send('Not found'),
  );
}
