import type { SocketAdapter, SocketHandlers } from '@/lib/adapters';

export interface FakeConnection {
  url: string;
  /** A test calls these to play the server. */
  handlers: SocketHandlers;
  sentMessages: string[];
  isClosed: boolean;
}

export class FakeSockets implements SocketAdapter {
  readonly connections: FakeConnection[] = [];

  open = (url: string, handlers: SocketHandlers) => {
    const connection: FakeConnection = { url, handlers, sentMessages: [], isClosed: false };
    this.connections.push(connection);
    return {
      send: (data: string) => void connection.sentMessages.push(data),
      close: () => void (connection.isClosed = true),
    };
  };
}
