import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";

/** Replaces a screen whose subject no longer exists. */
export default function UnavailableScreen(): ReactNode {
  const { t } = useTranslation(["common", "errors"]);
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar title={t("appName")} onBack={navigation.goBack} />
      <ScrollContent>
        <EmptyState title={t("errors:notFound")} />
      </ScrollContent>
    </Screen>
  );
}
