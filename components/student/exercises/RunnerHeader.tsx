import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import { useLocale } from "@/hooks/useLocale";
import type { Exercise } from "@/types/resources";

type RunnerHeaderProps = { exercise: Exercise; onClose: () => void; onSubmit: () => void };

export default function RunnerHeader({
  exercise,
  onClose,
  onSubmit,
}: RunnerHeaderProps): ReactNode {
  const { t } = useTranslation("exercises");
  const { language } = useLocale();
  const subtitle = `${t("level", { level: exercise.level })} · ${t(`families.${exercise.family}.title`)}`;
  return (
    <AppBar title={exercise.title[language]} subtitle={subtitle} onClose={onClose}>
      <Button label={t("runner.submit")} isCompact onPress={onSubmit} />
    </AppBar>
  );
}
