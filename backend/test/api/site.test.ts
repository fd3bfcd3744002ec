import { expect, test } from "vitest";
import { onBothStorages, refusal } from "../suite";

onBothStorages((server) => {
  const { stranger } = server;

  test.each(["GET", "HEAD"])("%s /health answers 204", async (method) => {
    expect((await stranger.send(method, "/health")).status).toBe(204);
  });

  test.each([
    ["/privacy", "ML Kit does send Google device and usage"],
    ["/privacy", "It leaves the phone only when you tap Share diagnostics"],
    ["/terms", "A location has up to 4 members"],
  ])("%s is a page", async (path, sentence) => {
    const { headers, bytes } = await stranger.get(path);
    expect(headers.get("Content-Type")).toBe("text/html; charset=utf-8");
    expect(headers.get("Content-Security-Policy")).toContain("default-src 'self'");
    expect(bytes.toString()).toContain(sentence);
  });

  test("even an unknown route answers in JSON, with the server's time for any origin", async () => {
    server.advance({ days: 3 });
    const asked = server.now().toISOString();
    const answer = await stranger.get("/nowhere");
    expect(answer).toMatchObject(refusal(404, "not_found"));
    const times = [asked, answer.headers.get("X-Server-Time"), server.now().toISOString()];
    expect(times.toSorted()).toEqual(times);
    expect(answer.headers.get("Access-Control-Expose-Headers")).toContain("X-Server-Time");
  });
});
