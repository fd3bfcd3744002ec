import { emailSchema } from "@onceover/core";
import { z } from "zod";

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Give an address like ${example}` });

const commaSeparated = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const proxySchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const PORT_HELP = "Give a port number, up to 65535";
const SENDER_HELP = "Give a sender like Onceover <support@example.com>";

const variablesSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, "postgres://user:password@host:5432/onceover"),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@host:465"),
  MAIL_FROM: z.string(SENDER_HELP).regex(/\S@\S/, SENDER_HELP),
  OPERATOR_EMAILS: commaSeparated(emailSchema).default([]),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number(PORT_HELP).int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union(
      [z.string().regex(/^\d+$/).transform(Number), commaSeparated(proxySchema)],
      "Give the number of proxies in front of the server, or their addresses",
    )
    .optional(),
  MEDIA_DIR: z.string().default("media"),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ENDPOINT: address(/^https?$/, "https://s3.example.com").optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

// With half of the S3 group set, photos would quietly go to this machine's disk.
const NEEDS = [
  ["S3_ENDPOINT", "S3_BUCKET"],
  ["S3_ACCESS_KEY_ID", "S3_BUCKET"],
  ["S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["S3_SECRET_ACCESS_KEY", "S3_ACCESS_KEY_ID"],
] as const;

const settingsSchema = variablesSchema.superRefine((settings, context) => {
  for (const [given, needed] of NEEDS) {
    if (!settings[given] || settings[needed]) continue;
    context.addIssue({
      code: "custom",
      path: [needed],
      message: `Set this too, or unset ${given}`,
    });
  }
});

export type Settings = z.infer<typeof settingsSchema>;

/** Checks the settings, and names every one that is wrong. An empty one counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}.`);
  throw new Error(faults.join(" "));
}
