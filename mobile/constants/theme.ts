export const BRAND_GRADIENT = ["#2563EB", "#7C3AED"] as const;

const light = {
  background: "#F9FAFB",
  card: "#FFFFFF",
  inset: "#F3F4F6",
  border: "#E5E7EB",
  text: "#111827",
  quiet: "#5B6472",
  primary: "#2563EB",
  secondary: "#7C3AED",
  success: "#15803D",
  warning: "#B45309",
  error: "#B91C1C",
  onBrand: "#FFFFFF",
  /** Grounds on which the color of the same name keeps a contrast of 4.5. */
  tints: {
    quiet: "#F3F4F6",
    primary: "#EDF3FE",
    secondary: "#F1EAFD",
    success: "#EAF7EE",
    warning: "#FEF5DC",
    error: "#FCEAEA",
  },
};

const dark: Palette = {
  background: "#0F172A",
  card: "#1E293B",
  inset: "#0F172A",
  border: "#334155",
  text: "#F8FAFC",
  quiet: "#94A3B8",
  primary: "#60A5FA",
  secondary: "#A78BFA",
  success: "#4ADE80",
  warning: "#FBBF24",
  error: "#F87171",
  onBrand: "#FFFFFF",
  tints: {
    quiet: "#273449",
    primary: "#223654",
    secondary: "#2E3054",
    success: "#213D42",
    warning: "#38382F",
    error: "#3A2C3C",
  },
};

export const PALETTES = { light, dark };

export type Palette = typeof light;
export type Scheme = keyof typeof PALETTES;
/** A color that has a tint. */
export type Tone = keyof Palette["tints"];
/** A color for text and icons. */
export type ColorName = Tone | "text" | "onBrand";

/** The camera and the photo viewers are dark in both themes. */
export const CAMERA_COLORS = {
  background: "#05070D",
  control: "rgba(255, 255, 255, 0.2)",
  plate: "rgba(15, 18, 24, 0.82)",
  found: "#22C55E",
  warning: "#FBBF24",
  open: "#6B7280",
  here: "#60A5FA",
};

export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TYPE = {
  brand: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  display: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
};

/** A sign-in or invite code, as it is typed. */
export const CODE_TYPE = {
  fontFamily: FONTS.bold,
  fontSize: 26,
  letterSpacing: 4,
  textAlign: "center",
} as const;

export const RADIUS = { sheet: 32, header: 30, card: 22, control: 16, tile: 12, pill: 999 };
export const SIZE = { control: 56, shutter: 72, target: 44, gutter: 16 };

export const SHADOW = {
  card: "0 2px 12px rgba(15, 23, 42, 0.07)",
  action: "0 6px 16px rgba(91, 76, 235, 0.28)",
};
