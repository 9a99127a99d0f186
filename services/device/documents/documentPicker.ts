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
      const mimeType = asset.mimeType || "application/octet-stream";
      // React Native's FormData takes this object where the web's takes a Blob.
      const nativePart = { uri: asset.uri, name: asset.name, type: mimeType } as unknown as Blob;
      return {
        name: asset.name,
        mimeType,
        sizeBytes: file.size,
        formPart: asset.file ?? nativePart,
        readBytes: () => file.bytes(),
      };
    },
  };
}
