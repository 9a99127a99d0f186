import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import ProfileCard from "@/components/settings/ProfileCard";
import SignOutButton from "@/components/settings/SignOutButton";
import { useAccount } from "@/context/SessionContext";

/** All that an administrator sees on the phone. */
export default function AdminNoticeScreen(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const url = `${useAccount().session.apiUrl}/admin`;
  return (
    <Screen>
      <AppBar title={t("common:appName")} />
      <ScrollContent>
        <ProfileCard />
        <EmptyState title={t("admin.title")} hint={t("admin.hint", { url })}>
          <Button
            label={t("admin.open")}
            icon="open-outline"
            onPress={() => void Linking.openURL(url)}
          />
        </EmptyState>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
