import type { SocketAdapter } from '@/lib/adapters';

const ABNORMAL_CLOSURE_CODE = 1006;

export const sockets: SocketAdapter = {
  open(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => onOpen();
    socket.onmessage = (event) => onMessage(String(event.data));
    // React Native follows every error event with a close event.
    socket.onclose = (event) => onClose(event.code ?? ABNORMAL_CLOSURE_CODE);
    return { send: (data) => socket.send(data), close: () => socket.close() };
  },
};
