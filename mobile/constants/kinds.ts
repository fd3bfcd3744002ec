export const KIND_STYLES = {
  checkout: { icon: "log-out-outline", tone: "primary" },
  checkin: { icon: "log-in-outline", tone: "secondary" },
} as const;
