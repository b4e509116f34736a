/** A request got no answer from the API: no network, a timeout, or another server's response. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}
