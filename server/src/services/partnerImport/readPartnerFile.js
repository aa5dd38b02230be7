import { fork } from 'node:child_process';
import { on } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { ImportFileError, MAX_FILE_BYTES } from './fileRules.js';

const READER_URL = new URL('./readerProcess.js', import.meta.url);
const READER_HEAP_MEGABYTES = 640;

/**
 * Yields a file's mapped rows in batches, as `{ header, rows }`. Parsing takes seconds and hundreds
 * of megabytes, so a child process does it: the event loop stays free, the memory is returned
 * afterwards, and a file that exhausts the heap ends only that process.
 *
 * @param {Blob} file
 * @param {{ fileName: string, encoding: string, acceptsAutoInsurance: boolean }} options
 * @throws {ImportFileError} Before the first batch, when the file as a whole is refused.
 */
export async function* readPartnerFile(file, options) {
  if (file.size > MAX_FILE_BYTES) throw new ImportFileError({ code: 'FILE_TOO_LARGE' });

  const reader = fork(READER_URL, [JSON.stringify(options)], {
    execArgv: ['--preserve-symlinks', `--max-old-space-size=${READER_HEAP_MEGABYTES}`],
    stdio: ['pipe', 'ignore', 'inherit', 'ipc'],
  });
  try {
    const messages = on(reader, 'message', { close: ['close'] });
    await pipeline(file.stream(), reader.stdin);
    for await (const [message] of messages) {
      if (message.problem) throw new ImportFileError(message.problem);
      reader.send('acknowledged');
      yield message;
    }
    // V8 aborts the process when its heap is exhausted.
    if (reader.signalCode === 'SIGABRT') throw new ImportFileError({ code: 'UNREADABLE_FILE' });
    if (reader.exitCode !== 0) {
      throw new Error(`Partner file reader exited with ${reader.exitCode ?? reader.signalCode}`);
    }
  } finally {
    reader.kill();
  }
}
