export * from "./badges";
export * from "./CompanyFields";
export * from "./LetterheadPreview";
export * from "./LogoField";
export * from "./StoreCard";
