export type Client = ReturnType<typeof createClient>;
export type Answer = Awaited<ReturnType<Client["send"]>>;

/** Calls the API over HTTP. Text and forms are sent as they are, and anything else as JSON. */
export function createClient(url: string, headers: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(!isForm && { "Content-Type": "application/json" }),
        ...headers,
        ...extraHeaders,
      },
      body: isForm || typeof body === "string" ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }
  return {
    send,
    get: (path: string, extraHeaders = {}) => send("GET", path, undefined, extraHeaders),
    post: (path: string, body?: unknown, extraHeaders = {}) =>
      send("POST", path, body, extraHeaders),
    patch: (path: string, body?: unknown) => send("PATCH", path, body),
    delete: (path: string) => send("DELETE", path),
  };
}

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

/** The body of an answer that has to be a success. */
export async function ok(request: Promise<Answer>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The server answered ${status} ${JSON.stringify(body)}`);
  return body;
}

/** A multipart form, in which bytes become files. */
export function formOf(fields: Record<string, string | Uint8Array>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value instanceof Uint8Array) form.append(name, new Blob([new Uint8Array(value)]), name);
    else form.append(name, value);
  }
  return form;
}
