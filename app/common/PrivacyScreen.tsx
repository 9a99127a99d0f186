import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import TopicCard from "@/components/settings/TopicCard";
import type { SchoolScreenProps } from "@/types/navigation";

const TOPICS = [
  { id: "storage", icon: "server-outline" },
  { id: "teachers", icon: "school-outline" },
  { id: "classmates", icon: "people-outline" },
  { id: "microphone", icon: "mic-outline" },
  { id: "tracking", icon: "eye-off-outline" },
  { id: "phone", icon: "phone-portrait-outline" },
  { id: "rights", icon: "shield-checkmark-outline" },
] as const;

export default function PrivacyScreen({ navigation }: SchoolScreenProps<"Privacy">): ReactNode {
  const { t } = useTranslation("about");
  return (
    <Screen>
      <AppBar title={t("privacy.title")} onBack={navigation.goBack} />
      <ScrollContent>
        {TOPICS.map(({ id, icon }) => (
          <TopicCard
            key={id}
            icon={icon}
            title={t(`privacy.${id}.title`)}
            text={t(`privacy.${id}.text`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
