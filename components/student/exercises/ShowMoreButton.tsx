import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";

/** A result opens with this many cards, so that many errors stay readable. */
export const INITIAL_CARD_COUNT = 5;

type ShowMoreButtonProps = { hiddenCount: number; onPress: () => void };

export default function ShowMoreButton({ hiddenCount, onPress }: ShowMoreButtonProps): ReactNode {
  const { t } = useTranslation("exercises");
  if (hiddenCount <= 0) {
    return null;
  }
  const label = t("result.showMore", { count: hiddenCount });
  return <Button label={label} icon="chevron-down" variant="outline" onPress={onPress} />;
}
