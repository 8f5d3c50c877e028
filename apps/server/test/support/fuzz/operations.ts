const PATIENCE_MS = 60_000;

/** Every operation in a server's OpenAPI document, with one schema for all of its input. */
export async function readOperations(url) {
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
      const inPlace = (place) => {
        const found = parameters.filter((each) => each.in === place);
        const properties = Object.fromEntries(found.map(({ name, schema }) => [name, schema]));
        const required = found.filter((each) => each.required).map(({ name }) => name);
        return found.length > 0 && { type: 'object', properties, required };
      };
      const json = requestBody?.content['application/json']?.schema;
      const parts = { params: inPlace('path'), query: inPlace('query'), body: json };
      const properties = Object.fromEntries(Object.entries(parts).filter(([, part]) => part));
      return {
        method: method.toUpperCase(),
        path,
        upload: Boolean(requestBody && !json),
        schema: { type: 'object', properties, required: Object.keys(properties) },
      };
    }),
  );
}

const asText = (value) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

/** Sends input as it is, whatever its shape. A request that hangs is thrown as a timeout. */
export async function send({ url, token }, { method, path, upload }, input, headers = {}) {
  const { params, query, body } = input ?? {};
  const address = new URL(
    url + path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(asText(params?.[name]))),
  );
  for (const [name, value] of Object.entries(query ?? {}).slice(0, 20)) {
    // A list becomes a repeated parameter.
    for (const each of [value].flat()) address.searchParams.append(name, asText(each));
  }
  const response = await fetch(address, {
    method,
    headers: { authorization: `Bearer ${token}`, ...headers },
    body: method === 'GET' ? undefined : upload ? body : JSON.stringify(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return { status: response.status, reply: isJson ? JSON.parse(text) : undefined };
}
