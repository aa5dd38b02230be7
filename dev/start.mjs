import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';

const { values: options } = parseArgs({ options: { fake: { type: 'boolean' } } });

if (!existsSync('server/node_modules')) {
  console.error('server/node_modules is missing. Run `npm ci --prefix server` first.');
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'server', command: `npm run ${options.fake ? 'dev:fake' : 'dev'} --prefix server` },
    { name: 'preview', command: 'expo start dev --port 8082' },
    // raw gives this command the terminal, which Expo needs for its QR code and key commands.
    { name: 'phone', command: 'expo start --port 8081', raw: true },
  ],
  { prefix: 'name', prefixColors: ['cyan', 'magenta'], killOthersOn: ['failure', 'success'] },
);

console.log('Browser preview: http://localhost:8082');
result.catch(() => {
  process.exitCode = 1;
});
