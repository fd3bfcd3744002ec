export * from "./Drafts";
export * from "./HomeHeader";
export * from "./HomeNotices";
export * from "./LocationMenu";
export * from "./TodayCard";
