import { readFileSync } from "node:fs";
import { INTER_FONT } from "../paths";
import { DARK, FONTS, GRADIENT, htmlDocument, LIGHT, MOTTO } from "./brand";

/** Written in HTML, and holding nothing that a user typed. */
interface LegalPage {
  title: "Privacy" | "Terms";
  summary: string;
  sections: Record<string, string>;
}

const variables = (palette: typeof LIGHT) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(" ");

// The font travels inside the page, so that reading it tells no other host anything.
const FONT_URL = `data:font/woff2;base64,${readFileSync(INTER_FONT, "base64")}`;

const STYLE = `
@font-face { font-family: Inter; font-weight: 100 900; src: url(${FONT_URL}) }
:root { ${variables(LIGHT)} }
@media (prefers-color-scheme: dark) { :root { ${variables(DARK)} } }
body { margin: 0; background: var(--background); color: var(--text); font: 1rem/1.55 ${FONTS} }
header { padding: 20px 20px 56px; border-radius: 0 0 30px 30px; background: ${GRADIENT}; color: white }
header > *, section { box-sizing: border-box; max-width: 680px; margin: 0 auto }
nav { display: flex; flex-wrap: wrap; align-items: center }
nav b { flex: 1; font-size: 1.125rem }
nav a { padding: 0 14px; border-radius: 22px; color: inherit; font-weight: 600; line-height: 44px; text-decoration: none }
nav a:hover { text-decoration: underline }
nav a[aria-current="true"] { background: white; color: ${LIGHT.primary} }
h1 { margin: 24px auto 4px; font-size: 2rem; letter-spacing: -0.02em }
main { margin-top: -32px; padding: 0 16px }
section { margin-bottom: 12px; padding: 20px; border: 1px solid var(--border); border-radius: 22px; background: var(--card) }
h2 { margin: 0; font-size: 1.125rem }
section p, ul, li { margin: 10px 0 0; color: var(--quiet) }
ul { padding-left: 20px }
li::marker { color: var(--primary) }
section b { color: var(--text); font-weight: 600 }
footer { padding: 12px 16px 32px; color: var(--quiet); font-size: 0.875rem; text-align: center }
`;

export function layOutPage({ title, summary, sections }: LegalPage): string {
  // Relative links hold wherever the API is mounted.
  const links = ["Privacy", "Terms"].map(
    (page) => `<a href="${page.toLowerCase()}" aria-current="${page === title}">${page}</a>`,
  );
  const cards = Object.entries(sections).map(
    ([heading, content]) => `<section><h2>${heading}</h2>${content}</section>`,
  );
  const body = `<body>
<header><nav><b>Onceover</b>${links.join("")}</nav><h1>${title}</h1><p>${summary}</p></header>
<main>${cards.join("\n")}</main>
<footer>Onceover · ${MOTTO}</footer>
</body>`;
  return htmlDocument(`${title} · Onceover`, STYLE, body);
}
