import winston from "winston";

/** One line of JSON for each event, on standard output. */
export const createLogger = () =>
  winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });

/** Only the innermost error is told, because Drizzle's outer one quotes the query's values. */
export function describeFailure(error: unknown): { error: string; stack?: string } {
  if (!(error instanceof Error)) return { error: String(error) };
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner ? describeFailure(inner) : { error: error.message, stack: error.stack };
}
