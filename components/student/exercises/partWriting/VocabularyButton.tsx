import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import StaticScore from "@/components/score/StaticScore";
import { useLocale } from "@/hooks/useLocale";
import { createVocabularyScore } from "@/music/exercises/partWriting/vocabularyScore";
import type { PartWritingTask } from "@/music/harmony/task";

const STAFF_SPACE = 8;

type VocabularyButtonProps = { task: PartWritingTask };

/** Opens the chords that an open exercise accepts. */
export default function VocabularyButton({ task }: VocabularyButtonProps): ReactNode {
  const { t } = useTranslation("exercises");
  const { figureConvention } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t("vocabulary.open")}
        variant="outline"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t("vocabulary.title")}
        onClose={() => setIsOpen(false)}
      >
        <AppText color="textSecondary">{t("vocabulary.hint")}</AppText>
        <Card accessible role="img" aria-label={task.vocabulary.join(", ")}>
          <StaticScore
            score={createVocabularyScore(task, figureConvention)}
            staffSpace={STAFF_SPACE}
          />
        </Card>
      </BottomSheet>
    </>
  );
}
