import { readFileSync } from 'node:fs';
import { Hono } from 'hono';
import { etag } from 'hono/etag';
import { THEME_CSS } from '../views/theme.js';

function readAsset(fileName) {
  return readFileSync(new URL(`./assets/${fileName}`, import.meta.url), 'utf8');
}

const STYLESHEETS = ['theme.css', 'layout.css', 'content.css', 'forms.css'];

const ASSETS = [
  {
    path: '/styles.css',
    type: 'text/css',
    body: [THEME_CSS, ...STYLESHEETS.map(readAsset)].join('\n'),
  },
  { path: '/submitOnce.js', type: 'text/javascript', body: readAsset('submitOnce.js') },
  { path: '/favicon.svg', type: 'image/svg+xml', body: readAsset('favicon.svg') },
];

export function createAssetRoutes() {
  const routes = new Hono();
  for (const { path, type, body } of ASSETS) {
    const headers = { 'Content-Type': `${type}; charset=utf-8`, 'Cache-Control': 'no-cache' };
    routes.get(path, etag(), (context) => context.body(body, 200, headers));
  }
  return routes;
}
