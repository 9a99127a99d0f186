const ESCAPED_CHARACTER_PATTERN = /[&<>"\t\n\r]/g;
/** What XML 1.0 cannot hold even as a reference: control characters and lone surrogates. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const NAMED_ENTITIES: Partial<Record<string, string>> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
};

/** Makes `text` safe as XML or HTML content, or inside a double-quoted attribute. */
export function escapeMarkup(text: string): string {
  return text
    .replace(INVALID_CHARACTER_PATTERN, "")
    .replace(
      ESCAPED_CHARACTER_PATTERN,
      (character) => NAMED_ENTITIES[character] ?? `&#${character.charCodeAt(0)};`,
    );
}
