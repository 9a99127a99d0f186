import { printAsync } from "expo-print";

import type { Printer } from "./types";

const MARGIN_POINTS = 42;
// iOS takes the page from these options, in points; Android from the document's `@page` rule.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
};
/** iOS rejects with this code when the user closes the dialog. */
const CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLED_CODE) {
        throw error;
      }
    }
  },
};
