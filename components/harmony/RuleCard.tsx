import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import RuleChapterLink from "@/components/book/RuleChapterLink";
import AppText from "@/components/common/AppText";
import { useLocale } from "@/hooks/useLocale";
import { isAdvice, type Violation } from "@/music/harmony/violation";
import { describeViolation } from "@/utils/violationText";

import FindingCard from "./FindingCard";
import type { ScoreMark } from "./scoreMark";

type RuleCardProps = {
  violation: Violation;
  mark: ScoreMark;
  location: string;
  /** The actions under the explanation. */
  children?: ReactNode;
};

export default function RuleCard({
  violation,
  mark,
  location,
  children,
}: RuleCardProps): ReactNode {
  const { t } = useTranslation("harmony");
  const { noteNaming } = useLocale();
  return (
    <FindingCard title={t(`rules.${violation.rule}.title`)} mark={mark} location={location}>
      <AppText color="textSecondary">{describeViolation(violation, t, noteNaming)}</AppText>
      {isAdvice(violation) && (
        <AppText variant="pill" color="warning">
          {t("advice")}
        </AppText>
      )}
      {children}
      <RuleChapterLink ruleId={violation.rule} />
    </FindingCard>
  );
}
