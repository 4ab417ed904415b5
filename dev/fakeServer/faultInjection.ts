import type { IncomingMessage, ServerResponse } from 'node:http';

type Fault =
  | { type: 'delay'; delayMs: number }
  /** A temporary server error; 503 by default. */
  | { type: 'fail'; status?: number }
  /** A refusal with a message for the user; 400 by default. */
  | { type: 'refuse'; status?: number; message?: string }
  /** The request is processed, and the connection closes in place of the reply. */
  | { type: 'dropReply' };

export interface FaultInjector {
  /** Applies `fault` to the next `count` requests (default: all) whose path starts with `pathPrefix`. */
  add: (fault: Fault, scope?: { pathPrefix?: string; count?: number }) => void;
  clear: () => void;
  middleware: (request: IncomingMessage, response: ServerResponse, next: () => void) => void;
}

function sendError(response: ServerResponse, status: number, code: string, message: string): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify({ code, message }));
}

function applyFault(fault: Fault, response: ServerResponse, next: () => void): void {
  switch (fault.type) {
    case 'delay':
      setTimeout(next, fault.delayMs);
      return;
    case 'fail':
      return sendError(response, fault.status ?? 503, 'unavailable', 'The server is temporarily unavailable.');
    case 'refuse':
      return sendError(response, fault.status ?? 400, 'refused', fault.message ?? 'The server refused the request.');
    case 'dropReply':
      response.write = () => true;
      response.end = () => response.destroy();
      return next();
  }
}

export function createFaultInjector(): FaultInjector {
  let rules: { fault: Fault; pathPrefix: string; remainingCount: number }[] = [];
  return {
    add(fault, { pathPrefix = '/', count = Infinity } = {}) {
      rules.push({ fault, pathPrefix, remainingCount: count });
    },
    clear() {
      rules = [];
    },
    middleware({ url = '' }, response, next) {
      const rule = rules.find(({ pathPrefix, remainingCount }) => remainingCount > 0 && url.startsWith(pathPrefix));
      if (!rule) return next();
      rule.remainingCount--;
      applyFault(rule.fault, response, next);
    },
  };
}
