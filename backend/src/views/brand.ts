export const LIGHT = {
  background: "#F9FAFB",
  card: "#FFFFFF",
  inset: "#F3F4F6",
  text: "#111827",
  quiet: "#5B6472",
  border: "#E5E7EB",
  primary: "#2563EB",
};

export const DARK: typeof LIGHT = {
  background: "#0F172A",
  card: "#1E293B",
  inset: "#0F172A",
  text: "#F8FAFC",
  quiet: "#94A3B8",
  border: "#334155",
  primary: "#60A5FA",
};

export const GRADIENT = "linear-gradient(90deg, #2563EB, #7C3AED)";

export const FONTS = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

export const MOTTO = "Walk around. Have the proof.";

/** The frame of every page and e-mail. All three parts are HTML already. */
export const htmlDocument = (title: string, style: string, body: string) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>${style}</style>
</head>
${body}
</html>`;
