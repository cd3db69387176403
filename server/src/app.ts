import { limits, MINUTE } from '@yuzhny-stol/contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { accountRoutes } from './account/routes';
import { admitCaller } from './auth/caller';
import { authRoutes } from './auth/routes';
import type { SignInCodes } from './auth/sign-in';
import { catalogueRoutes } from './catalogue/routes';
import { cityRoutes } from './cities/routes';
import { compareRoutes } from './compare/routes';
import type { Context } from './database/context';
import { dishSearchRoutes } from './dish-search/routes';
import { healthRoutes } from './health/routes';
import { imageRoutes } from './images/routes';
import { legalRoutes } from './legal/routes';
import { menuImportRoutes } from './menu-import/routes';
import { menuRoutes } from './menus/routes';
import { operatorOrderRoutes } from './orders/operator-routes';
import { orderRoutes } from './orders/routes';
import { answerError } from './platform/answer-error';
import { installApiPlumbing } from './platform/api-plumbing';
import { jsonBytes } from './platform/json-bytes';
import { RequestLog } from './platform/logging';
import { oncePer } from './platform/once-per';
import { createRouter } from './platform/router';
import { webApp } from './platform/web-app';
import { promotionRoutes } from './promotions/routes';
import { quoteRoutes } from './quotes/routes';
import { reviewRoutes } from './reviews/routes';
import { statementRoutes } from './statements/routes';
import { venueRoutes } from './venues/routes';

export interface AppParts {
  context: Context;
  codes: SignInCodes;
  logger?: FastifyBaseLogger;
  /** The folder of the app's web build. */
  webBuild?: string;
}

const subjects = [
  healthRoutes,
  accountRoutes,
  legalRoutes,
  cityRoutes,
  catalogueRoutes,
  dishSearchRoutes,
  compareRoutes,
  quoteRoutes,
  orderRoutes,
  operatorOrderRoutes,
  statementRoutes,
  reviewRoutes,
  menuRoutes,
  menuImportRoutes,
  promotionRoutes,
  venueRoutes,
];

const openApiJson = oncePer((scope: FastifyInstance) => jsonBytes(scope.swagger()));

async function api(scope: FastifyInstance, { context, codes }: AppParts): Promise<void> {
  await installApiPlumbing(scope, context.settings);
  const serve = createRouter(scope, {
    admit: (authorization, access) => admitCaller(context, authorization, access),
    caughtUp: context.changes.caughtUp,
  });
  authRoutes(serve, context, codes);
  for (const mount of subjects) mount(serve, context);
  await scope.register(imageRoutes, { context });
  scope.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, (_, reply) =>
    reply.type('application/json; charset=utf-8').send(openApiJson(scope)),
  );
}

/** Builds the app without listening, so that tests can call it directly. */
export function buildApp(parts: AppParts): FastifyInstance {
  const { trustedProxies = ['loopback'], publicUrl } = parts.context.settings;
  const app = Fastify({
    loggerInstance: parts.logger,
    logController: new RequestLog(),
    childLoggerFactory: (logger) => logger,
    trustProxy: trustedProxies,
    requestTimeout: 2 * MINUTE,
    // A request that is already on its way at shutdown is served like the rest.
    return503OnClosing: false,
    bodyLimit: limits.jsonBytes,
    frameworkErrors: answerError,
  });
  app.register(api, { ...parts, prefix: '/api' });
  if (parts.webBuild) app.register(webApp, { folder: parts.webBuild, publicUrl });
  return app;
}
