export * from "./IdentityCard";
export * from "./LeavingCard";
export * from "./LegalLinks";
export * from "./NameForm";
export * from "./ThemeChoice";
