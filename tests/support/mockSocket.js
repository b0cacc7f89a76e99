export const openSockets = new Set();

export function io(url, options) {
  const listeners = new Map();
  let anyListener;

  const socket = {
    url,
    options,
    active: true,
    on: (eventName, listener) => listeners.set(eventName, listener),
    onAny: listener => {
      anyListener = listener;
    },
    connect: jest.fn(),
    disconnect: () => openSockets.delete(socket),
    receiveEvent: (eventName, payload) =>
      listeners.has(eventName)
        ? listeners.get(eventName)(payload)
        : anyListener(eventName, payload),
  };
  openSockets.add(socket);
  return socket;
}
