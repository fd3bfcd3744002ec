import { readFileSync } from "node:fs";
import dotenv from "dotenv";
import { expect, test } from "vitest";
import { smtpOptions } from "../../src/config/mailer";
import { readSettings } from "../../src/config/settings";

const EXAMPLE = dotenv.parse(readFileSync(new URL("../../../.env.example", import.meta.url)));

test("settings are read as people write them", () => {
  const typed = { OPERATOR_EMAILS: " Ana@Example.com, bo@example.com,", PORT: "", S3_BUCKET: " " };
  expect(readSettings({ ...EXAMPLE, ...typed })).toMatchObject({
    OPERATOR_EMAILS: ["ana@example.com", "bo@example.com"],
    PORT: 3000,
    TRUST_PROXY: 1,
    S3_BUCKET: undefined,
  });
  const { TRUST_PROXY } = readSettings({ ...EXAMPLE, TRUST_PROXY: "loopback, 10.0.0.0/8" });
  expect(TRUST_PROXY).toEqual(["loopback", "10.0.0.0/8"]);
});

test("every missing setting is named at once", () => {
  expect(() => readSettings({})).toThrow(/DATABASE_URL: .* SMTP_URL: .* MAIL_FROM: /);
});

test.each([
  ["DATABASE_URL", { DATABASE_URL: "localhost:5432" }],
  ["SMTP_URL", { SMTP_URL: "smtp.example.com" }],
  ["MAIL_FROM", { MAIL_FROM: "Onceover" }],
  ["OPERATOR_EMAILS", { OPERATOR_EMAILS: "ana@example.com, bo" }],
  ["PORT", { PORT: "eighty" }],
  ["TRUST_PROXY", { TRUST_PROXY: "true" }],
  ["S3_BUCKET", { S3_ENDPOINT: "https://s3.example.com" }],
  ["S3_SECRET_ACCESS_KEY", { S3_BUCKET: "onceover", S3_ACCESS_KEY_ID: "key" }],
])("a wrong %s is named", (name, wrong) => {
  expect(() => readSettings({ ...EXAMPLE, ...wrong })).toThrow(new RegExp(`^${name}: `));
});

test.each([
  ["smtp://mail.example.com:587", true],
  ["smtp://localhost.example.com", true],
  ["smtp://127.0.0.1:2525", false],
  ["smtp://[::1]", false],
  ["smtp://user:password@localhost", false],
])("mail to %s requires TLS: %s", (url, requireTLS) => {
  expect(smtpOptions(url)).toMatchObject({ requireTLS, ignoreTLS: !requireTLS });
});
