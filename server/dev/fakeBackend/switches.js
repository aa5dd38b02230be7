import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '../../src/errors.js';
import { sendError } from '../../src/middleware/errorResponses.js';

const DEFAULT_DELAY_MS = 3000;
const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Wi-Fi sign-in</title><h1>Accept the terms</h1>';

function refuseWith(errorCode, options) {
  return ({ context }) => sendError(context, new AppError(errorCode, 'Switched on', options));
}

function destroySocket(context) {
  context.env.incoming.socket.destroy();
  return context.body(null);
}

const EFFECTS = {
  401: refuseWith('UNAUTHORIZED'),
  409: refuseWith('DUPLICATE_PENDING_REQUEST'),
  429: refuseWith('RATE_LIMITED', { retryAfterSeconds: 60 }),
  500: refuseWith('INTERNAL_ERROR'),
  captivePortal: ({ context }) => context.html(CAPTIVE_PORTAL_HTML),
  unreachable: ({ context }) => destroySocket(context),

  async dropResponse({ context, next }) {
    await next();
    destroySocket(context);
  },

  async slow({ next, delayMs = DEFAULT_DELAY_MS, signal }) {
    // The only rejection is the abort that ends the delay early.
    await sleep(delayMs, null, { signal }).catch(() => {});
    await next();
  },
};

function matchesRequest({ method, path }, request) {
  const isMethodMatch = !method || method.toUpperCase() === request.method;
  const isPathMatch = !path || new RegExp(`^${path.replaceAll('*', '[^/]+')}$`).test(request.path);
  return isMethodMatch && isPathMatch;
}

export function createSwitches() {
  let switches = [];
  let delayController = new AbortController();

  return {
    /**
     * Applies an effect to the next `count` requests that match `method` and `path`, where `*`
     * stands for one path segment. The earliest matching switch wins.
     */
    setSwitch({ type, method, path, count = Infinity, delayMs }) {
      if (!Object.hasOwn(EFFECTS, type)) {
        throw new Error(`Unknown switch type ${type}. Known: ${Object.keys(EFFECTS).join(', ')}`);
      }
      switches.push({ type, method, path, delayMs, remainingCount: count });
    },

    /** Also releases the requests that `slow` is holding. */
    clearSwitches() {
      switches = [];
      delayController.abort();
      delayController = new AbortController();
    },

    applySwitches(context, next) {
      const activeSwitch = switches.find(
        (candidate) => candidate.remainingCount > 0 && matchesRequest(candidate, context.req),
      );
      if (!activeSwitch) return next();
      activeSwitch.remainingCount -= 1;
      const { type, delayMs } = activeSwitch;
      return EFFECTS[type]({ context, next, delayMs, signal: delayController.signal });
    },
  };
}
