import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import ListRow from "@/components/common/ListRow";

export default function ShortcutList(): ReactNode {
  const { t } = useTranslation("editor");
  return (
    <CardList>
      {Object.values(t("shortcuts", { returnObjects: true })).map(({ action, keys }) => (
        <ListRow key={action} title={action} value={keys} />
      ))}
    </CardList>
  );
}
