export * from "./DraftMenu";
export * from "./PhotoGrid";
