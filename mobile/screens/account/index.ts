export * from "./CompanyProfileScreen";
export * from "./OperatorReviewScreen";
export * from "./ProfileScreen";
export * from "./StoreDetailsScreen";
export * from "./TeamScreen";
