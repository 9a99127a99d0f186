import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";

type StorageErrorScreenProps = { onRetry: () => void };

export default function StorageErrorScreen({ onRetry }: StorageErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t("appName")} />
      <ScrollContent>
        <ErrorState
          title={t("storage.readFailedTitle")}
          hint={t("storage.readFailedHint")}
          onRetry={onRetry}
        />
      </ScrollContent>
    </Screen>
  );
}
