import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsNarrow } from "@/hooks/useIsNarrow";

import Button from "./Button";
import Card from "./Card";
import IconTile from "./IconTile";
import ListRow from "./ListRow";

type ErrorStateProps = { title: string; hint: string; onRetry: () => void };

export default function ErrorState({ title, hint, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  useAnnouncement(`${title}. ${hint}`);
  const button = <Button label={t("retry")} variant="outline" isCompact onPress={onRetry} />;

  return (
    <Card role="alert" isFlush>
      <ListRow
        title={title}
        subtitle={hint}
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
        trailing={!isNarrow && button}
      />
      {isNarrow && <View style={styles.action}>{button}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { padding: SPACING.md, paddingTop: 0 } });
