export * from "./IdentityCard";
export * from "./SignOutCard";
export * from "./LegalLinks";
export * from "./NameForm";
export * from "./ThemeChoice";
export * from "./LapsedNotice";
