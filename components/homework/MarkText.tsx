import type { ReactNode } from "react";

import AppText from "@/components/common/AppText";
import { useLocale } from "@/hooks/useLocale";
import { formatMark, MAX_MARK } from "@/utils/marks";

type MarkTextProps = { mark: number; isLarge?: boolean };

export default function MarkText({ mark, isLarge }: MarkTextProps): ReactNode {
  const { language } = useLocale();
  return (
    <AppText variant={isLarge ? "display" : "title2"} color="primary" isCompact>
      {formatMark(mark, language)}
      <AppText
        variant={isLarge ? "title2" : "footnote"}
        color="textMuted"
      >{` / ${MAX_MARK}`}</AppText>
    </AppText>
  );
}
