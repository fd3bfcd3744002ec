export * from "./ManagedLocation";
export * from "./PendingRequest";
export * from "./TrialSheet";
