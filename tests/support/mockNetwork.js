const listeners = new Set();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function emitNetworkState(state) {
  listeners.forEach(listener => listener(state));
}
