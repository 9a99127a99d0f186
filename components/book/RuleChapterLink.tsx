import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import { useLocale } from "@/hooks/useLocale";
import type { RuleId } from "@/music/harmony/violation";
import { selectChapters } from "@/store/book/book.slice";
import { useAppSelector } from "@/store/hooks";

type RuleChapterLinkProps = { ruleId: RuleId };

/** Opens the chapter that explains a rule, above the current screen. */
export default function RuleChapterLink({ ruleId }: RuleChapterLinkProps): ReactNode {
  const { t } = useTranslation("book");
  const { language } = useLocale();
  const navigation = useNavigation();
  const chapter = useAppSelector(selectChapters)?.find(({ ruleIds }) => ruleIds.includes(ruleId));
  if (!chapter) {
    return null;
  }
  return (
    <Button
      label={t("chapterLink", { number: chapter.number, title: chapter.title[language] })}
      icon="book-outline"
      variant="plain"
      isCompact
      onPress={() => navigation.navigate("Chapter", { chapterId: chapter.id })}
    />
  );
}
