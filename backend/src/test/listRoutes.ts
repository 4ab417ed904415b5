import type { Router } from 'express';

import { createApp } from '../createApp.ts';
import type { ServerContext } from '../services/serverContext.ts';

function listRouterRoutes({ stack = [] }: Router): string[] {
  return stack.flatMap(({ route, handle }) =>
    route
      ? route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`)
      : listRouterRoutes(handle as Router),
  );
}

/** Returns "METHOD /path" for every route that the application has registered. */
export function listRoutes(context: ServerContext): string[] {
  return [...new Set(listRouterRoutes(createApp(context).router))];
}
