import escapeHtml from "escape-html";
import type { Mail } from "../config/mailer";
import { DARK, FONTS, GRADIENT, htmlDocument, LIGHT, MOTTO } from "./brand";

/** Plain text throughout; the layout escapes it. */
interface MailContent {
  subject: string;
  heading: string;
  blocks: { text: string; as?: keyof typeof BLOCKS }[];
}

const INSET = `padding:16px 20px;border-radius:16px;background:${LIGHT.inset}`;

// Many mail clients drop style sheets, so the light look is written on the elements.
const BLOCKS = {
  paragraph: "",
  code: `${INSET};text-align:center;font-size:34px;font-weight:700;letter-spacing:8px`,
  quote: `${INSET};white-space:pre-wrap`,
  aside: `font-size:14px;color:${LIGHT.quiet}`,
};

const DARK_STYLE = `@media (prefers-color-scheme: dark) {
  body { background: ${DARK.background} !important }
  .card { background: ${DARK.card} !important; color: ${DARK.text} !important; border-color: ${DARK.border} !important }
  .code, .quote { background: ${DARK.inset} !important }
  .aside { color: ${DARK.quiet} !important }
}`;

/** One letter as an e-mail, in text and in HTML. */
export function layOutMail(to: string, { subject, heading, blocks }: MailContent): Mail {
  const paragraphs = blocks.map(
    ({ text, as = "paragraph" }) =>
      `<p class="${as}" style="margin:16px 0 0;${BLOCKS[as]}">${escapeHtml(text)}</p>`,
  );
  const body = `<body style="margin:0;padding:24px 16px;background:${LIGHT.background};font:16px/1.5 ${FONTS}">
<div class="card" style="max-width:480px;margin:auto;overflow:hidden;border:1px solid ${LIGHT.border};border-radius:22px;background:${LIGHT.card};color:${LIGHT.text}">
  <div style="padding:20px 24px;background-color:${LIGHT.primary};background-image:${GRADIENT};color:white;font-size:20px;font-weight:700">Onceover</div>
  <div style="padding:24px;overflow-wrap:anywhere">
    <h1 style="margin:0;font-size:22px;line-height:1.3">${escapeHtml(heading)}</h1>
    ${paragraphs.join("\n    ")}
  </div>
</div>
<p class="aside" style="text-align:center;${BLOCKS.aside}">${MOTTO}</p>
</body>`;
  return {
    to,
    subject,
    text: [heading, ...blocks.map(({ text }) => text), `Onceover. ${MOTTO}`].join("\n\n"),
    html: htmlDocument(escapeHtml(heading), DARK_STYLE, body),
  };
}
