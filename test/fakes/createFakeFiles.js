import { createHash, randomUUID } from 'node:crypto';

const DOCUMENT_ROOT = 'file:///documents/';
const CACHE_ROOT = 'file:///cache/';
const SHARING_ROOT = `${CACHE_ROOT}sharing/`;

async function fetchContent(url, { headers, signal }) {
  const response = await fetch(url, { headers, signal });
  return { status: response.status, data: Buffer.from(await response.arrayBuffer()) };
}

/**
 * An in-memory file system. `contents` holds a Buffer by URI. Downloads use real HTTP unless a test
 * replaces `fetchContent`.
 */
export function createFakeFiles() {
  const contents = new Map();

  function readContent(uri) {
    if (!contents.has(uri)) throw new Error(`${uri} does not exist`);
    return contents.get(uri);
  }

  function writeContent(uri, content) {
    contents.set(uri, Buffer.from(content));
    return uri;
  }

  function removeByPrefix(prefix) {
    for (const uri of contents.keys()) if (uri.startsWith(prefix)) contents.delete(uri);
  }

  const files = {
    contents,
    fetchContent,
    createTemporaryFile: (content) => writeContent(CACHE_ROOT + randomUUID(), content),
    readText: (uri) => readContent(uri).toString(),

    getUri: async (path) => (contents.has(DOCUMENT_ROOT + path) ? DOCUMENT_ROOT + path : null),
    getSize: async (uri) => readContent(uri).length,
    readBytes: async (uri) => new Uint8Array(readContent(uri)),
    readBase64: async (uri) => readContent(uri).toString('base64'),
    computeSha256: async (uri) =>
      new Uint8Array(createHash('sha256').update(readContent(uri)).digest()).buffer,
    copy: async (uri, path) => void writeContent(DOCUMENT_ROOT + path, readContent(uri)),
    async move(uri, path) {
      await files.copy(uri, path);
      contents.delete(uri);
    },
    remove: async (uri) => void contents.delete(uri),
    removeDirectory: async (path) => removeByPrefix(`${DOCUMENT_ROOT}${path}/`),
    copyForSharing: async (uri, name) => writeContent(SHARING_ROOT + name, readContent(uri)),
    writeForSharing: async (text, name) => writeContent(SHARING_ROOT + name, text),
    removeSharedFiles: async () => removeByPrefix(SHARING_ROOT),
    createFormPart: async (uri) => new Blob([readContent(uri)]),
    async download(url, { onProgress, ...options }) {
      const { status, data } = await files.fetchContent(url, options);
      if (status !== 200) throw Object.assign(new Error(`HTTP ${status}`), { status });
      onProgress(data.length);
      return files.createTemporaryFile(data);
    },
  };
  return files;
}
