export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-tillthen';

// The last two digits are distinct, so offsets that are multiples of 100 never collide.
const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  preview: 5173,
  fakes: 5174,
  smtp: 2525,
  hub: 4410,
  logging: 4420,
  firestoreWebSocket: 9150,
  eventarc: 9260,
  tasks: 9470,
  inspector: 9229,
};

export const getPortOffset = () => Number(process.env.TILLTHEN_PORT_OFFSET ?? 0);

export const getPorts = (portOffset = getPortOffset()) =>
  Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]),
  );

export const getLoopbackUrl = port => `http://${HOST}:${port}`;
