// Plain JavaScript, because the packaged command runs it without the development tools.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

/** A browser keeps progress for each address, so the port never changes by itself. */
const DEFAULT_PORT = 8088;

export async function serve(folder, port) {
  const server = createServer(sirv(folder, { dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, server };
}

/** Reads `--port N`, calls `prepare`, serves the folder and prints the address. */
export async function serveCommand(folder, prepare = () => {}) {
  try {
    const { values } = parseArgs({ options: { port: { type: 'string' } } });
    const port = values.port ?? process.env.PORT ?? String(DEFAULT_PORT);
    if (!/^\d{1,5}$/.test(port) || Number(port) > 65535) {
      throw new Error(`The port must be a number from 0 to 65535, not "${port}".`);
    }
    prepare();
    const { url } = await serve(folder, Number(port));
    console.log(`Exam Practice Trainer is at ${url} (Ctrl+C stops it)`);
  } catch (error) {
    const taken = error.code === 'EADDRINUSE';
    console.error(
      taken ? `Port ${error.port} is in use. Pick another with --port N.` : error.message,
    );
    process.exit(1);
  }
}
