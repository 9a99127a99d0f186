import { createDocumentPicker } from "@/services/device/documents/documentPicker";
import type { FileSharing, Printer } from "@/services/device/documents/types";

const PRINT_FRAME_ID = "print-frame";

/** Opens the browser's file chooser. */
export const browserDocumentPicker = createDocumentPicker(({ file }) => file ?? new Blob());

/** Downloads the file. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

/** Prints from a hidden frame, which stays in the page so that a test can read `#print-frame`. */
export const browserPrinter: Printer = {
  async printHtml(html) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement("iframe");
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
};
