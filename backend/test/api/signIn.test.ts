import { sessionSchema } from "@onceover/core";
import { expect, test } from "vitest";
import { invalid, onBothStorages, refusal } from "../suite";
import { bearer, newEmail, ok, sha256, signIn } from "../support";

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

onBothStorages((server) => {
  const ask = (email) => server.stranger.post("/auth/code", { email });
  const verify = (email, code) => server.stranger.post("/auth/verify", { email, code });

  async function mailedCode(email = newEmail()) {
    await ok(ask(email));
    return { email, code: server.codeFor(email) };
  }

  async function guessWrong({ email, code }, times) {
    for (let tries = 0; tries < times; tries++) {
      expect(await verify(email, otherThan(code))).toMatchObject(refusal(401, "wrong_code"));
    }
  }

  test("a mailed code signs in a new user, once", async () => {
    const { email, code } = await mailedCode();
    const { user } = sessionSchema.parse(await ok(verify(email, code)));
    expect(user).toMatchObject({
      email,
      displayName: "",
      role: "employee",
      locationIds: [],
      currentLocationId: null,
    });
    expect(await verify(email, code)).toMatchObject(refusal(401, "code_expired"));
  });

  test("an address and a code are taken as people type them", async () => {
    const { id } = await signIn(server, "mei.lin@example.com");
    await ok(ask("  Mei.Lin@Example.COM "));
    const pasted = server.codeFor("mei.lin@example.com").replace(/.../, "$& ");
    expect((await ok(verify("MEI.LIN@example.com", pasted))).user.id).toBe(id);
  });

  test("a malformed address or code is named", async () => {
    expect(await ask("mei.lin")).toMatchObject(invalid("email"));
    expect(await verify(newEmail(), "12345")).toMatchObject(invalid("code"));
  });

  test("asking answers the same for a known and an unknown address", async () => {
    const { email } = await signIn(server);
    for (const answer of [await ask(email), await ask(newEmail())]) {
      expect(answer).toMatchObject({ status: 204, body: undefined });
    }
  });

  test("a code lasts ten minutes", async () => {
    const [prompt, late] = [await mailedCode(), await mailedCode()];
    server.advance({ minutes: 9 });
    expect((await verify(prompt.email, prompt.code)).status).toBe(200);
    server.advance({ minutes: 1 });
    expect(await verify(late.email, late.code)).toMatchObject(refusal(401, "code_expired"));
  });

  test("the two newest codes work, until either is used", async () => {
    const email = newEmail();
    const [oldest, slow, newest] = [
      await mailedCode(email),
      await mailedCode(email),
      await mailedCode(email),
    ];
    expect(await verify(email, oldest.code)).toMatchObject(refusal(401, "wrong_code"));
    expect((await verify(email, slow.code)).status).toBe(200);
    expect(await verify(email, newest.code)).toMatchObject(refusal(401, "code_expired"));
  });

  test("a second code does not prolong the first", async () => {
    const { email, code } = await mailedCode();
    server.advance({ minutes: 9 });
    await mailedCode(email);
    server.advance({ minutes: 1 });
    expect((await verify(email, code)).status).toBe(401);
  });

  test("guesses lock nobody out while no code is out", async () => {
    const { email } = await signIn(server);
    for (let tries = 0; tries < 6; tries++) {
      expect(await verify(email, "123456")).toMatchObject(refusal(401, "code_expired"));
    }
    expect((await verify(email, (await mailedCode(email)).code)).status).toBe(200);
  });

  test("five wrong tries lock the address for five minutes and void its code", async () => {
    const { email, code } = await mailedCode();
    await guessWrong({ email, code }, 4);
    const fifth = await verify(email, otherThan(code));
    expect(fifth).toMatchObject(refusal(401, "wrong_code"));
    expect(fifth.body.message).toMatch(/locked. Try again in 5 minutes/);

    const locked = await verify(email, code);
    expect(locked).toMatchObject(refusal(429, "locked"));
    expect(locked.body.message).toBe("Too many wrong codes. Try again in 5 minutes.");
    expect(Math.ceil(Number(locked.headers.get("Retry-After")) / 60)).toBe(5);

    server.advance({ minutes: 5 });
    expect(await verify(email, code)).toMatchObject(refusal(401, "code_expired"));
    expect((await verify(email, (await mailedCode(email)).code)).status).toBe(200);
  });

  test("asking again resets neither the count nor the lock", async () => {
    const email = newEmail();
    await guessWrong(await mailedCode(email), 3);
    await guessWrong(await mailedCode(email), 2);
    const { code } = await mailedCode(email);
    expect(await verify(email, code)).toMatchObject(refusal(429, "locked"));
  });

  test("signing in forgives earlier slips", async () => {
    const email = newEmail();
    for (let round = 0; round < 2; round++) {
      const { code } = await mailedCode(email);
      await guessWrong({ email, code }, 4);
      expect((await verify(email, code)).status).toBe(200);
    }
  });

  test("an address gets twenty codes a day", async () => {
    const email = newEmail();
    for (let sent = 0; sent < 20; sent++) await ok(ask(email));
    const refused = await ask(email);
    expect(refused).toMatchObject(refusal(429, "too_many_codes"));
    server.advance({ seconds: Number(refused.headers.get("Retry-After")) });
    expect((await ask(email)).status).toBe(204);
  });

  test("a session lasts ninety days from its last use", async () => {
    const user = await signIn(server);
    for (const days of [89, 89]) {
      server.advance({ days });
      expect((await user.get("/me")).status).toBe(200);
    }
    server.advance({ days: 90 });
    expect(await user.get("/me")).toMatchObject(refusal(401, "unauthenticated"));
  });

  test("a token's hash ends its session, and opens none", async () => {
    const phone = await signIn(server);
    const tokenHash = sha256(Buffer.from(phone.token));
    expect((await server.stranger.get("/me", bearer(tokenHash))).status).toBe(401);
    await ok(server.stranger.post("/auth/revoke", { tokenHash }));
    expect((await phone.get("/me")).status).toBe(401);
  });

  test("signing out ends that phone's session and no other", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    await ok(phone.post("/auth/sign-out"));
    expect((await phone.get("/me")).status).toBe(401);
    expect((await tablet.get("/me")).status).toBe(200);
  });
});
