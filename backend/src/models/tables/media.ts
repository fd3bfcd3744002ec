import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "./columns";

/** A logo is noted here before it is stored, so that one which nothing uses can be found. */
export const logos = pgTable("logos", {
  id: uuid().primaryKey(),
  createdAt: moment().notNull(),
});

/** The folders of deleted inspections, until the clean-up has made sure that they are gone. */
export const discards = pgTable("discards", {
  folder: text().primaryKey(),
  createdAt: moment().notNull(),
});

export type LogoRow = typeof logos.$inferSelect;
export type DiscardRow = typeof discards.$inferSelect;
