/** At four bytes a character, this leaves room for an extension within 255 bytes. */
const MAX_NAME_LENGTH = 60;
/** What file systems reserve, and the three characters that Android rejects in a file URI. */
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*[\]^\p{C}\s]+/gu;
const DEFAULT_NAME = "Tierce";

/** Returns a name for an exported file that every file system accepts, and that is no path. */
export function createFileName(title: string, extension: string): string {
  const characters = [...title.replace(RESERVED_CHARACTER_PATTERN, " ")];
  const name = characters.slice(0, MAX_NAME_LENGTH).join("");
  return `${name.replace(/^[. ]+|[. ]+$/g, "") || DEFAULT_NAME}.${extension}`;
}
