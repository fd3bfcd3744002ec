export * from "./CompanyProfileScreen";
export * from "./OperatorReviewScreen";
export * from "./ProfileScreen";
export * from "./TeamScreen";
