import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import AccountSettings from "@/components/settings/AccountSettings";
import FailedItems from "@/components/settings/FailedItems";
import GeneralSettings from "@/components/settings/GeneralSettings";
import MicrophoneSettings from "@/components/settings/MicrophoneSettings";
import MidiSettings from "@/components/settings/MidiSettings";
import ProfileCard from "@/components/settings/ProfileCard";
import SignOutButton from "@/components/settings/SignOutButton";
import { APP_VERSION } from "@/constants/app";
import type { SchoolScreenProps } from "@/types/navigation";

export default function SettingsScreen({ navigation }: SchoolScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <Screen>
      <AppBar title={t("title")} onBack={navigation.goBack} />
      <ScrollContent>
        <ProfileCard />
        <FailedItems />
        <MidiSettings />
        <MicrophoneSettings />
        <GeneralSettings />
        <AccountSettings onOpen={(screen) => navigation.navigate(screen)} />
        <SignOutButton />
        <AppText variant="caption" color="textMuted" isCentered>
          {t("version", { version: APP_VERSION })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
