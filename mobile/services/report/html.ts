const ESCAPES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Markup that is safe to place in a page as it is. */
export class Html {
  constructor(readonly source: string) {}
}

type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.source;
  if (Array.isArray(content)) return content.map(render).join("");
  if (content === false) return "";
  return String(content ?? "").replace(/[&<>"']/g, (char) => ESCAPES[char] ?? char);
}

/** A template in which every value is text, unless it is `Html` already. */
export const html = (markup: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(markup.reduce((page, part, index) => page + render(values[index - 1]) + part));

/** Base64 holds nothing to escape, and is too long to search for it. */
export const dataUri = (type: string, base64: string): Html =>
  new Html(`data:${type};base64,${base64}`);
