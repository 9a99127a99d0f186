import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";

type AccountSettingsProps = { onOpen: (screen: "ChangePassword" | "Privacy" | "Credits") => void };

export default function AccountSettings({ onOpen }: AccountSettingsProps): ReactNode {
  const { t } = useTranslation(["settings", "about"]);
  return (
    <>
      <SectionHeader title={t("account")} />
      <CardList>
        <ListRow
          title={t("password.title")}
          leading={<IconTile icon="key-outline" />}
          onPress={() => onOpen("ChangePassword")}
        />
        <ListRow
          title={t("about:privacy.title")}
          subtitle={t("about:privacy.summary")}
          leading={<IconTile icon="shield-checkmark-outline" />}
          onPress={() => onOpen("Privacy")}
        />
        <ListRow
          title={t("about:credits.title")}
          leading={<IconTile icon="heart-outline" />}
          onPress={() => onOpen("Credits")}
        />
      </CardList>
    </>
  );
}
