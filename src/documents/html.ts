/** HTML source that is inserted as it is. Only `html` and `trustHtml` create it. */
class Html {
  constructor(readonly source: string) {}
}

export type { Html };

/** Text, which is escaped, or Html. Null, undefined and false render nothing. */
export type HtmlContent =
  Html | string | null | undefined | false | readonly HtmlContent[];

const SPECIAL_CHARACTER = /[&<>"']/g;

function escapeText(text: string): string {
  return text.replace(
    SPECIAL_CHARACTER,
    character => `&#${character.charCodeAt(0)};`,
  );
}

function serializeContent(content: HtmlContent): string {
  if (!content) {
    return '';
  }
  if (typeof content === 'string') {
    return escapeText(content);
  }
  return content instanceof Html
    ? content.source
    : content.map(serializeContent).join('');
}

/** Tagged template that escapes every interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...contents: HtmlContent[]
): Html {
  let source = '';
  for (let index = 0; index < literals.length; index += 1) {
    source += literals[index] + serializeContent(contents[index]);
  }
  return new Html(source);
}

/** Skips escaping. `source` must contain no text from a user or a ticket. */
export function trustHtml(source: string): Html {
  return new Html(source);
}

/** Joins the non-empty items of `contents` with `separator`. */
export function joinHtml(contents: HtmlContent[], separator: string): Html {
  return new Html(
    contents.map(serializeContent).filter(Boolean).join(escapeText(separator)),
  );
}
