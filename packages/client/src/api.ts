import {
  pathOf,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@car-meet-map/contract/endpoint';
import { ApiError, type ErrorBody } from '@car-meet-map/contract/errors';
import { SECOND } from '@car-meet-map/contract/time';

const TIMEOUT_MS = 20 * SECOND;
const UPLOAD_TIMEOUT_MS = 90 * SECOND;

/** No answer arrived, so a write may or may not have happened: retry it with the same key. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(cause: unknown) {
    super("Can't reach the server.", { cause });
  }
}

export type Upload = Blob | Uint8Array<ArrayBuffer>;

/** `{key: Value}`, optional where an empty object would do. */
type Part<Key extends string, Value> = [Value] extends [undefined]
  ? { [K in Key]?: never }
  : object extends Value
    ? { [K in Key]?: Value }
    : { [K in Key]: Value };

export type Input<E extends Endpoint> = Part<'params', ParamsOf<E>> &
  Part<'query', QueryOf<E>> &
  Part<'body', E extends { upload: object } ? Upload : BodyOf<E>> & {
    idempotencyKey?: string;
    /** Asks only whether this POST has been made with this key. */
    probe?: boolean;
    signal?: AbortSignal;
  };

export type InputArgs<E extends Endpoint> =
  object extends Input<E> ? [input?: Input<E>] : [input: Input<E>];

export type Output<E extends Endpoint> = E extends { download: string }
  ? Uint8Array<ArrayBuffer>
  : ReplyOf<E>;

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  probe?: boolean;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export interface ApiOptions {
  baseUrl: string;
  token?: string;
  /** Called when the server says that the token is no longer good. */
  onSignedOut?: () => void;
}

/** Typed calls to the server, as one signed-in device or as nobody. */
export class Api {
  readonly #options: ApiOptions;

  constructor(options: ApiOptions) {
    this.#options = options;
  }

  /** Turns a path from a reply, such as a `photo_url`, into an address. */
  url(path: string): string {
    return new URL(path, this.#options.baseUrl).href;
  }

  get authHeaders(): Record<string, string> {
    const { token } = this.#options;
    return token ? { authorization: `Bearer ${token}` } : {};
  }

  /** Throws `ApiError` when refused and `NetworkError` when unanswered. */
  async call<E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>): Promise<Output<E>> {
    const { signal, ...request } = (input ?? {}) as AnyInput;
    const attempt = new AbortController();
    const abort = (): void => attempt.abort();
    const timer = setTimeout(abort, endpoint.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    try {
      const response = await this.#send(endpoint, { ...request, signal: attempt.signal });
      return (await this.#read(endpoint, response)) as Output<E>;
    } catch (error) {
      throw error instanceof ApiError || signal?.aborted ? error : new NetworkError(error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  #send(endpoint: Endpoint, input: AnyInput): Promise<Response> {
    const url = new URL(this.url(pathOf(endpoint, input.params ?? {})));
    for (const [name, value] of Object.entries(input.query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const headers = this.authHeaders;
    if (input.idempotencyKey) headers['idempotency-key'] = input.idempotencyKey;
    if (input.probe) headers['idempotency-probe'] = 'true';
    if (input.body !== undefined) {
      headers['content-type'] = endpoint.upload ? 'application/octet-stream' : 'application/json';
    }
    const body = endpoint.upload ? (input.body as Upload) : JSON.stringify(input.body);
    return fetch(url.href, { method: endpoint.method, headers, body, signal: input.signal });
  }

  async #read(endpoint: Endpoint, response: Response): Promise<unknown> {
    if (response.status === 204) return undefined;
    if (response.ok) {
      return endpoint.download ? new Uint8Array(await response.arrayBuffer()) : response.json();
    }
    // A proxy's or captive portal's error page does not parse, and so counts as no answer.
    const { code, message, fields } = ((await response.json()) as ErrorBody).error;
    if (response.status === 401) this.#options.onSignedOut?.();
    const retryAfterSeconds = Number(response.headers.get('retry-after')) || undefined;
    throw new ApiError(response.status, code, message, { fields, retryAfterSeconds });
  }
}
