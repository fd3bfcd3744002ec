import { timestamp } from "drizzle-orm/pg-core";

/** To the millisecond, like a Date, so that a time read back finds its own row. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
