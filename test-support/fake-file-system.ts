/** The size of each file, by its address. */
export const disk = new Map();

/** `respond({ write })` plays the server. It writes straight to the file, as Android does. */
export const server = { respond: undefined };

export const Paths = { cache: 'file:///cache' };

/** As much of expo-file-system's `File` as the app uses. */
export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri) ?? 0;
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error('No such file');
  }

  async move(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error('The destination exists');
    disk.set(to.uri, this.size);
    this.delete();
    this.uri = to.uri;
  }

  static async downloadFileAsync(_url, to, { idempotent, signal, onProgress }) {
    if (to.exists && !idempotent) throw new Error('The destination exists');
    const write = (bytesWritten) => {
      disk.set(to.uri, bytesWritten);
      onProgress?.({ bytesWritten });
    };
    const aborted = new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
    await Promise.race([server.respond({ write }), aborted]);
    return to;
  }
}
