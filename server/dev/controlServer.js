import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

async function callControl(controls, request) {
  // Only a browser sends Origin, and no web page should reach the controls.
  if (request.headers.origin) throw new Error('Browser requests are refused');
  const name = request.url.slice(1);
  if (!Object.hasOwn(controls, name)) {
    throw new Error(`Unknown control "${name}". Known: ${Object.keys(controls).join(', ')}`);
  }
  return controls[name](...(await json(request)));
}

/** Serves `controls` on the loopback interface: POST /name, with the arguments as a JSON array. */
export async function startControlServer(controls, port) {
  const server = createServer(async (request, response) => {
    const outcome = await callControl(controls, request).then(
      (result) => ({ result }),
      (error) => ({ errorMessage: (error.cause ?? error).message }),
    );
    response.setHeader('Connection', 'close');
    response.end(JSON.stringify(outcome));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
