// Calls a control of the running dev server or fake backend:
//   npm run dev:control -- listRequests
//   npm run dev:control -- moveRequest REQUEST_ID '{"status":"accepted"}'
//   npm run dev:control -- setSwitch '{"type":"slow","path":"/cases"}'
import { callRemoteControl } from './controlClient.js';
import { CONTROL_PORT } from './ports.js';

function parseArgument(text) {
  return /^[[{]/.test(text) ? JSON.parse(text) : text;
}

const [name = '', ...texts] = process.argv.slice(2);
try {
  const result = await callRemoteControl(CONTROL_PORT, name, texts.map(parseArgument));
  console.log(JSON.stringify(result, null, 2) ?? 'Done.');
} catch (error) {
  const isRefused = error.cause?.code === 'ECONNREFUSED';
  console.error(isRefused ? 'Start `npm run dev` or `npm run dev:fake` first.' : error.message);
  process.exitCode = 1;
}
