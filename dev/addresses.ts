/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-tabayyun';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports repeat firebase.dev.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  fakeServices: 9400,
  metro: 8081,
  staticPreview: 8082,
};

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getFunctionsBaseUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
}
