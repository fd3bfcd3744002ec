export * from "./InviteCard";
export * from "./MembersCard";
export * from "./PersonRow";
