import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import TopicCard from "@/components/settings/TopicCard";
import type { SchoolScreenProps } from "@/types/navigation";

const CC_BY = { name: "CC BY 3.0", url: "https://creativecommons.org/licenses/by/3.0/" };
const OPEN_FONT_LICENSE = { name: "SIL Open Font License 1.1", url: "https://openfontlicense.org" };
const CREDITS = [
  { id: "piano", icon: "volume-medium-outline", license: CC_BY },
  { id: "notation", icon: "musical-notes-outline", license: OPEN_FONT_LICENSE },
  { id: "typefaces", icon: "text-outline", license: OPEN_FONT_LICENSE },
  { id: "software", icon: "code-slash-outline", license: undefined },
] as const;

export default function CreditsScreen({ navigation }: SchoolScreenProps<"Credits">): ReactNode {
  const { t } = useTranslation("about");
  return (
    <Screen>
      <AppBar title={t("credits.title")} onBack={navigation.goBack} />
      <ScrollContent>
        {CREDITS.map(({ id, icon, license }) => (
          <TopicCard
            key={id}
            icon={icon}
            title={t(`credits.${id}.title`)}
            text={t(`credits.${id}.text`)}
          >
            {license && (
              <Button
                label={license.name}
                icon="open-outline"
                variant="outline"
                isCompact
                onPress={() => void Linking.openURL(license.url)}
              />
            )}
          </TopicCard>
        ))}
      </ScrollContent>
    </Screen>
  );
}
