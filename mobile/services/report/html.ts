// One letter beyond ASCII would double the memory of the whole page, photos and all.
const TO_ESCAPE = /[&<>"']|[^ -~]/gu;

/** Markup that is safe to place in a page. It stays in parts, so that no photo is copied twice. */
export class Html {
  constructor(readonly parts: string[]) {}

  get length() {
    return this.parts.reduce((sum, part) => sum + part.length, 0);
  }

  toString() {
    return this.parts.join("");
  }
}

type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string[] {
  if (content instanceof Html) return content.parts;
  if (Array.isArray(content)) return content.flatMap(render);
  if (content === false) return [];
  return [String(content ?? "").replace(TO_ESCAPE, (char) => `&#${char.codePointAt(0)};`)];
}

/** A template in which every value is text, unless it is `Html` already. */
export const html = (markup: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(markup.flatMap((part, index) => [part, ...render(values[index])]));

/** Base64 holds nothing to escape, and is too long to search for it. */
export const dataUri = (type: string, base64: string): Html =>
  new Html([`data:${type};base64,`, base64]);
