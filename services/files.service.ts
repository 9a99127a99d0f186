import type { AxiosInstance } from "axios";

import type { StoredFile } from "@/types/resources";

import type { PickedDocument } from "./device/documents/types";

export const MAX_FILE_MEGABYTES = 25;
export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = BYTES_PER_KILOBYTE ** 2;
const FILE_TIMEOUT_MS = 600_000;

export interface UploadConfig {
  onUploadProgress: (event: { progress?: number }) => void;
}

export async function postFile(
  http: AxiosInstance,
  document: PickedDocument,
  config: UploadConfig,
): Promise<StoredFile> {
  const form = new FormData();
  // React Native percent-encodes the file name of a part.
  form.append("name", document.name);
  form.append("file", document.formPart);
  return (await http.postForm<StoredFile>("/files", form, { ...config, timeout: FILE_TIMEOUT_MS }))
    .data;
}

export async function fetchFile(http: AxiosInstance, fileRef: string): Promise<Uint8Array> {
  const config = { responseType: "arraybuffer", timeout: FILE_TIMEOUT_MS } as const;
  return new Uint8Array((await http.get<ArrayBuffer>(`/files/${fileRef}`, config)).data);
}
