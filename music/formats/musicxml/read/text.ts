import type { ImportContext } from "./types";

/** Other programs pad and break text for their own page layout. */
export function normalizeText(text: string | undefined, { isNative }: ImportContext): string {
  return (isNative ? text : text?.replace(/\s+/g, " ").trim()) ?? "";
}
