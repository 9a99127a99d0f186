import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "./Button";
import Card from "./Card";
import IconTile from "./IconTile";
import ListRow from "./ListRow";

type ErrorStateProps = { title: string; hint: string; onRetry: () => void };

export default function ErrorState({ title, hint, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="alert" isFlush>
      <ListRow
        title={title}
        subtitle={hint}
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
        trailing={<Button label={t("retry")} variant="outline" isCompact onPress={onRetry} />}
      />
    </Card>
  );
}
