import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "./types";

type OpenAsset = (asset: DocumentPickerAsset) => Pick<File, "size" | "bytes">;

export function createDocumentPicker(
  openAsset: OpenAsset = ({ uri }) => new File(uri),
): DocumentPicker {
  return {
    async pickDocument(mimeTypes = ["*/*"]) {
      const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
      const asset = assets?.[0];
      if (!asset) {
        return undefined;
      }
      // A provider need not state the size, so it is read from the copy.
      const file = openAsset(asset);
      return {
        name: asset.name,
        mimeType: asset.mimeType || "application/octet-stream",
        sizeBytes: file.size,
        uri: asset.uri,
        readBytes: () => file.bytes(),
      };
    },
  };
}
