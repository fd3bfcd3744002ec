export * from "./CodeScreen";
export * from "./JoinScreen";
export * from "./LocationRequestScreen";
export * from "./NameScreen";
export * from "./SignInScreen";
export * from "./WelcomeScreen";
