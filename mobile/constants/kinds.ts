export const KIND_LOOKS = {
  checkout: { icon: "log-out-outline", tone: "primary" },
  checkin: { icon: "log-in-outline", tone: "secondary" },
} as const;
