import type { ClientFrame, ServerFrame } from '@/domain/apiTypes';
import type { Participation } from '@/domain/liveDrive/participation';
import type { Socket } from '@/services/device/socket';
import { LiveDriveClient } from '@/services/liveDrive/liveDriveClient';

/** A phone in a live drive: the app's own client on a network that can lose signal. */
export class SimulatedDriver {
  readonly client: LiveDriveClient;
  readonly spokenTexts: string[] = [];
  terminationCode: string | null = null;
  onSend?: (frame: ClientFrame) => void;
  onReceive?: (frame: ServerFrame) => void;
  private hasSignal = true;
  /** The socket that still carries data. */
  private workingSocket: Socket | null = null;

  constructor(
    participation: Participation,
    private readonly openSocket: () => Socket,
  ) {
    this.client = new LiveDriveClient(participation, {
      openSocket: () => this.openLossySocket(),
      speak: (text) => this.spokenTexts.push(text),
      onTermination: (errorCode) => (this.terminationCode = errorCode),
    });
  }

  /** Losing signal leaves the socket half-open: nothing more passes through it, and the phone is not told. */
  setSignal(hasSignal: boolean): void {
    this.hasSignal = hasSignal;
    if (!hasSignal) this.workingSocket = null;
  }

  private openLossySocket(): Socket {
    const inner = this.hasSignal ? this.openSocket() : null;
    this.workingSocket = inner;
    const isWorking = () => inner !== null && inner === this.workingSocket;
    const outer = {
      onopen: null,
      onmessage: null,
      onclose: null,
      onerror: null,
      close: () => inner?.close(),
      send: (data: string) => {
        this.onSend?.(JSON.parse(data));
        if (isWorking()) inner?.send(data);
      },
    } as WebSocket;
    if (!inner) return outer;
    inner.onopen = (event) => isWorking() && outer.onopen?.(event);
    inner.onclose = (event) => isWorking() && outer.onclose?.(event);
    inner.onerror = (event) => isWorking() && outer.onerror?.(event);
    inner.onmessage = (event) => {
      if (!isWorking()) return;
      this.onReceive?.(JSON.parse(String(event.data)));
      outer.onmessage?.(event);
    };
    return outer;
  }
}
