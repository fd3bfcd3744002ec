import { request, type IncomingMessage, type RequestOptions } from "node:http";
import { buffer } from "node:stream/consumers";

/** Expo replaces `fetch` with a native one, which does nothing under Jest. */
export async function send(url: string, options: RequestOptions = {}, body?: Buffer | string) {
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request(url, { ...options, agent: false }, resolve)
      .on("error", reject)
      .end(body),
  );
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}
