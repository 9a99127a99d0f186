import type { AxiosInstance } from "axios";

import type { Message, Schemas, Thread } from "@/types/resources";

import { api } from "./http/api";

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.query<Thread[], void>({
      query: () => ({ url: "/threads" }),
      providesTags: ["Threads"],
    }),
    createThread: build.mutation<void, Schemas["ThreadCreate"]>({
      query: (data) => ({ method: "POST", url: "/threads", data }),
      invalidatesTags: ["Threads"],
    }),
    /** The pages, and the messages in each, are newest first. */
    listMessages: build.infiniteQuery<Message[], string, number | null>({
      query: ({ queryArg: threadId, pageParam }) => ({
        url: `/threads/${threadId}/messages`,
        params: { before: pageParam },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(lastPage) {
          const oldestSequence = lastPage.at(-1)?.sequence ?? 1;
          return oldestSequence > 1 ? oldestSequence : undefined;
        },
      },
      providesTags: (_result, _error, threadId) => [{ type: "Messages", id: threadId }],
    }),
  }),
});

export const { useListThreadsQuery, useCreateThreadMutation, useListMessagesInfiniteQuery } =
  chatApi;

export interface ReadMarker {
  readonly threadId: string;
  readonly sequence: number;
}

export async function putReadMarker(
  http: AxiosInstance,
  { threadId, sequence }: ReadMarker,
): Promise<void> {
  await http.put(`/threads/${threadId}/read`, { sequence } satisfies Schemas["ThreadReadRequest"]);
}
