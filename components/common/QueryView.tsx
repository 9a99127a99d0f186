import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { toApiError } from "@/services/http/apiError";

import ErrorState from "./ErrorState";
import Skeleton from "./Skeleton";

type QueryViewProps<Data> = {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  errorTitle: string;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even if it is only cached; without any, a skeleton or the error. */
export default function QueryView<Data>({
  query,
  errorTitle,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation("errors");
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        title={errorTitle}
        hint={t(toApiError(query.error).code)}
        onRetry={query.refetch}
      />
    );
  }
  return <Skeleton />;
}
