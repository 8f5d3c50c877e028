import type { AnyObjectSchema, AnySchema, InferType } from 'yup';

/** One HTTP call. The server's validation, the typed client and OpenAPI all come from it. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `{name}` marks a parameter, which is always a UUID unless `params` says otherwise. */
  readonly path: string;
  readonly summary: string;
  /** `member` has chosen a username; `account` is signed in but may still be onboarding. */
  readonly access: 'public' | 'account' | 'member';
  readonly params?: AnyObjectSchema;
  readonly query?: AnyObjectSchema;
  readonly body?: AnySchema;
  /** Takes raw bytes in place of a JSON body. */
  readonly upload?: { readonly maxBytes: number };
  /** Only the declared fields leave the server. With neither this nor `download`, the reply is 204. */
  readonly reply?: AnySchema;
  /** The media type of a reply that is not JSON. */
  readonly download?: string;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParamNames<Rest>
  : never;

export type ParamsOf<E extends Endpoint> = E extends { params: infer S extends AnySchema }
  ? InferType<S>
  : Record<ParamNames<E['path']>, string>;

export type QueryOf<E extends Endpoint> = E extends { query: infer S extends AnySchema }
  ? InferType<S>
  : undefined;

export type BodyOf<E extends Endpoint> = E extends { body: infer S extends AnySchema }
  ? InferType<S>
  : undefined;

export type ReplyOf<E extends Endpoint> = E extends { reply: infer S extends AnySchema }
  ? InferType<S>
  : void;

export const PATH_PARAM = /\{(\w+)\}/g;

export function pathOf<E extends Endpoint>({ path }: E, params: ParamsOf<E>): string {
  const values: Record<string, string | number> = params;
  return path.replace(PATH_PARAM, (_, name: string) => encodeURIComponent(values[name] ?? ''));
}
