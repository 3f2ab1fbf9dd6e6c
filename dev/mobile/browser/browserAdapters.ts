import type { ApiClientConfig } from '@arrivo/api-client';
import { AxiosError, getAdapter } from 'axios';

import type { FileAdapter, NetworkAdapter, SocketAdapter, StorageAdapter } from '@/lib/adapters';

const ABNORMAL_CLOSURE_CODE = 1006;

export function createLocalStorageAdapter(prefix: string): StorageAdapter {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

/** Fails like a phone in airplane mode while `network` is offline. */
export function createTransport(network: NetworkAdapter): ApiClientConfig['transport'] {
  return (config) =>
    network.isOnline() ? getAdapter('xhr')(config) : Promise.reject(new AxiosError('offline', AxiosError.ERR_NETWORK));
}

export function createSocketAdapter(network: NetworkAdapter): SocketAdapter {
  return {
    open(url, { onOpen, onMessage, onClose }) {
      if (!network.isOnline()) {
        setTimeout(() => onClose(ABNORMAL_CLOSURE_CODE));
        return { send() {}, close() {} };
      }
      const socket = new WebSocket(url);
      const unsubscribe = network.subscribe((isOnline) => isOnline || socket.close());
      socket.onopen = onOpen;
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = (event) => {
        unsubscribe();
        onClose(event.code);
      };
      return socket;
    },
  };
}

function downloadFile(name: string, content: BlobPart, type: string): void {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFiles: FileAdapter = {
  shareFile: async ({ name, bytes, mimeType }) => downloadFile(name, new Uint8Array(bytes), mimeType),
  shareText: async (text) => downloadFile('shared.txt', text, 'text/plain'),
  pickCsvFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file && { name: file.name, sizeBytes: file.size, appendTo: (form, name) => form.append(name, file) });
      };
      input.click();
    }),
};
