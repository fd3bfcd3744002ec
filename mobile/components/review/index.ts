export * from "./Agreement";
export * from "./DraftMenu";
export * from "./PhotoGrid";
export * from "./useDiscard";
