/** The part of WebSocket that the live connection uses. */
export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'>;

export type SocketFactory = (url: string, token: string) => Socket;

/** React Native's constructor takes headers, which the DOM typings lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => Socket;

export function openNativeSocket(url: string, token: string): Socket {
  const NativeWebSocket = WebSocket as NativeWebSocketConstructor;
  return new NativeWebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
