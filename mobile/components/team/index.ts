export * from "./InviteCard";
export * from "./MembersCard";
