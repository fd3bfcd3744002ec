export * from "./badges";
export * from "./LetterheadPreview";
export * from "./LocationNotices";
export * from "./LogoField";
export * from "./Rejection";
export * from "./StartBlockNotice";
export * from "./StoreCard";
export * from "./StoreFields";
