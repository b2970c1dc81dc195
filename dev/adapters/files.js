import { createStore, del, get, keys, set } from 'idb-keyval';

/** @param {string} uri an object URL */
export async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function download(url, { headers, signal, onProgress }) {
  const response = await fetch(url, { headers, signal, cache: 'no-store' });
  if (!response.ok) {
    const { status } = response;
    throw Object.assign(new Error(`GET ${url} returned ${status}`), { status });
  }
  let byteCount = 0;
  const progressStream = new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.length;
      onProgress(byteCount);
      controller.enqueue(chunk);
    },
  });
  return URL.createObjectURL(await new Response(response.body.pipeThrough(progressStream)).blob());
}

/**
 * Keeps files in IndexedDB, by path. A URI is an object URL.
 * @returns {import('../../src/platform/files').FilesAdapter}
 */
export function createFiles() {
  const store = createStore('files', 'entries');
  const urisByPath = new Map();

  async function copy(uri, path) {
    // A picked file's blob only refers to the file on disk, so its bytes are stored.
    await set(path, await (await readBlob(uri)).arrayBuffer(), store);
    urisByPath.delete(path);
  }

  async function remove(uri) {
    const [path] = [...urisByPath].find(([, storedUri]) => storedUri === uri) ?? [];
    if (path) await del(path, store);
    URL.revokeObjectURL(uri);
  }

  return {
    async getUri(path) {
      const content = await get(path, store);
      if (!content) return null;
      if (!urisByPath.has(path)) urisByPath.set(path, URL.createObjectURL(new Blob([content])));
      return urisByPath.get(path);
    },
    getSize: async (uri) => (await readBlob(uri)).size,
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    readBase64: async (uri) => (await readDataUrl(await readBlob(uri))).split(',')[1],
    computeSha256: async (uri) =>
      crypto.subtle.digest('SHA-256', await (await readBlob(uri)).arrayBuffer()),
    copy,
    async move(uri, path) {
      await copy(uri, path);
      await remove(uri);
    },
    remove,
    async removeDirectory(directory) {
      for (const path of await keys(store)) {
        if (path.startsWith(`${directory}/`)) await del(path, store);
      }
    },
    // The sharing stand-in names the download itself, so nothing is copied or left to remove.
    copyForSharing: async (uri) => uri,
    writeForSharing: async (text) => URL.createObjectURL(new Blob([text])),
    removeSharedFiles: async () => {},
    createFormPart: readBlob,
    download,
  };
}
