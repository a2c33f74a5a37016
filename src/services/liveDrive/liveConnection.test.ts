import { LiveConnection } from './liveConnection';

function createConnection() {
  const sockets: WebSocket[] = [];
  const onOpen = jest.fn();
  function openSocket() {
    sockets.unshift({ send: jest.fn(), close: jest.fn() } as unknown as WebSocket);
    return sockets[0];
  }
  const connection = new LiveConnection({ openSocket, onOpen, onFrame: jest.fn(), onClose: jest.fn() });
  connection.maintainSocket();
  return { connection, sockets, onOpen };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  { randomValue: 0, expected: [500, 1000, 2000, 4000, 4000] },
  { randomValue: 1, expected: [1000, 2000, 4000, 8000, 8000] },
])('backs off by $expected ms when the jitter is $randomValue', ({ randomValue, expected }) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const { connection, sockets } = createConnection();

  const actual = expected.map(() => {
    const [failedSocket] = sockets;
    const failureTimeMs = Date.now();
    failedSocket.onclose?.({} as CloseEvent);
    while (sockets[0] === failedSocket) {
      jest.advanceTimersByTime(100);
      connection.maintainSocket();
    }
    return Date.now() - failureTimeMs;
  });

  expect(actual).toEqual(expected);
});

it('sends nothing on a socket that is still connecting', () => {
  const { connection, sockets } = createConnection();

  connection.sendFrame({ type: 'leave' });

  expect(sockets[0].send).not.toHaveBeenCalled();
});

it('closes an abandoned socket again when it opens late', () => {
  const { connection, sockets, onOpen } = createConnection();
  connection.closeSocket();

  sockets[0].onopen?.({} as Event);

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
  expect(onOpen).not.toHaveBeenCalled();
});
