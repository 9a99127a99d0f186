import { type AxiosInstance, HttpStatusCode } from "axios";

import type { Chapter, Schemas } from "@/types/resources";

import { api } from "./http/api";
import type { Session } from "./session/session";

/** A school's book can hold megabytes of MusicXML. */
const BOOK_TIMEOUT_MS = 60_000;

export interface Book {
  readonly chapters: Chapter[];
  readonly etag: string | undefined;
}

export interface ChapterReadMark extends Pick<Schemas["ChapterReadUpdate"], "isRead"> {
  readonly chapterId: string;
}

export const bookApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReadChapterIds: build.query<string[], void>({
      query: () => ({ url: "/chapters/reads" }),
      providesTags: ["ChapterReads"],
    }),
  }),
});

/** Returns undefined if the book still has `etag`. */
export async function fetchBook(http: AxiosInstance, etag?: string): Promise<Book | undefined> {
  const { status, data, headers } = await http.get<Chapter[]>("/chapters", {
    headers: { "If-None-Match": etag },
    timeout: BOOK_TIMEOUT_MS,
    validateStatus: (code) => [HttpStatusCode.Ok, HttpStatusCode.NotModified].includes(code),
  });
  return status === HttpStatusCode.Ok
    ? { chapters: data, etag: headers.etag as string | undefined }
    : undefined;
}

export async function putReadMark(
  http: AxiosInstance,
  { chapterId, ...body }: ChapterReadMark,
): Promise<void> {
  await http.put(`/chapters/${chapterId}/read`, body);
}

/** Returns an address of the chapter's video that outlives the access token. */
export async function fetchVideoUrl({ apiUrl, http }: Session, chapterId: string): Promise<string> {
  const { data } = await http.post<Schemas["VideoLinkResponse"]>(
    `/chapters/${chapterId}/video-link`,
  );
  return apiUrl + data.path;
}
