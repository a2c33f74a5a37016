import type { ClientFrame, ServerFrame } from '@/domain/apiTypes';
import type { Socket } from '../device/socket';

interface LiveConnectionOptions {
  openSocket: () => Socket;
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** wasOpen is false if the handshake failed, which is also all that a phone sees of a 401. */
  onClose: (wasOpen: boolean) => void;
}

// A heartbeat asks for a frame after this long without one.
const RECEIVE_IDLE_MS = 5000;
// The server closes a socket that sends nothing for 60 s.
const SEND_IDLE_MS = 20_000;
const RECEIVE_TIMEOUT_MS = 12_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 8000;

/** The absolute value keeps every interval working when the phone's clock is set back. */
export function measureElapsedMs(sinceMs: number): number {
  return Math.abs(Date.now() - sinceMs);
}

/** A socket that reconnects. It owns no timer, because Android suspends timers: call maintainSocket about once a second. */
export class LiveConnection {
  private socket: Socket | null = null;
  private isOpen = false;
  private failureCount = 0;
  private backoffMs = 0;
  /** The time of the last frame received, connection attempt or closure. */
  private lastEventAtMs = 0;
  private lastSendAtMs = 0;
  private isHeartbeatPending = false;

  constructor(private readonly options: LiveConnectionOptions) {}

  maintainSocket(): void {
    const idleMs = measureElapsedMs(this.lastEventAtMs);
    if (!this.socket) {
      if (idleMs >= this.backoffMs) this.connectSocket();
    } else if (idleMs >= RECEIVE_TIMEOUT_MS) {
      this.handleFailure();
    } else if (
      !this.isHeartbeatPending &&
      (idleMs >= RECEIVE_IDLE_MS || measureElapsedMs(this.lastSendAtMs) >= SEND_IDLE_MS)
    ) {
      this.isHeartbeatPending = true;
      this.sendFrame({ type: 'heartbeat' });
    }
  }

  /** Acts at once on what the timeout and the backoff would find later. */
  handleNetworkChange(isOnline: boolean): void {
    if (!isOnline && this.socket) this.handleFailure();
    if (isOnline && !this.socket) this.connectSocket();
  }

  /** Drops frame unless the socket is open. */
  sendFrame(frame: ClientFrame): void {
    if (!this.isOpen) return;
    this.lastSendAtMs = Date.now();
    this.socket?.send(JSON.stringify(frame));
  }

  closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    this.isOpen = false;
    socket?.close();
  }

  private connectSocket(): void {
    const socket = this.options.openSocket();
    this.socket = socket;
    this.lastEventAtMs = Date.now();
    socket.onopen = () => {
      // On Android, close() has no effect on a socket that is still connecting.
      if (socket !== this.socket) return socket.close();
      this.isOpen = true;
      this.lastEventAtMs = Date.now();
      this.options.onOpen();
    };
    socket.onmessage = ({ data }) => {
      if (socket !== this.socket) return;
      this.lastEventAtMs = Date.now();
      this.failureCount = 0;
      this.isHeartbeatPending = false;
      this.options.onFrame(JSON.parse(String(data)) as ServerFrame);
    };
    socket.onclose = socket.onerror = () => {
      if (socket === this.socket) this.handleFailure();
    };
  }

  private handleFailure(): void {
    const wasOpen = this.isOpen;
    this.closeSocket();
    // The jitter spreads the reconnections that follow a server restart.
    this.backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** this.failureCount) * (0.5 + Math.random() / 2);
    this.failureCount++;
    this.lastEventAtMs = Date.now();
    this.options.onClose(wasOpen);
  }
}
