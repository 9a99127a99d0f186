import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import ButtonRow from "@/components/common/ButtonRow";
import CardList from "@/components/common/CardList";
import IconButton from "@/components/common/IconButton";
import InlineNotice from "@/components/common/InlineNotice";
import SectionHeader from "@/components/common/SectionHeader";
import { type Correction, createDecisions } from "@/hooks/homework/useCorrection";
import { useRemarkText } from "@/hooks/homework/useRemarkText";
import { type FindingAnnotation, getFindingKey } from "@/music/annotations/model";
import { listScoreChords } from "@/music/harmony/scoreChords";
import type { Score } from "@/music/score/model";
import type { FindingDecision } from "@/store/homework/teacherDrafts.slice";

import DecisionButtons from "./DecisionButtons";
import type { DraftRemark } from "./draftRemarks";
import RemarkRow from "./RemarkRow";

const ROW_BATCH_SIZE = 20;

type RemarkListProps = {
  score: Score;
  correction: Correction;
  remarks: readonly DraftRemark[];
  selectedNumber: number | undefined;
  onSelect: (number: number | undefined) => void;
};

/** The checker's suggestions, then the teacher's own comments on notes. */
export default function RemarkList({
  score,
  correction,
  remarks,
  selectedNumber,
  onSelect,
}: RemarkListProps): ReactNode {
  const { t } = useTranslation("correction");
  const describeRemark = useRemarkText(score);
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const { draft, findings, updateDraft } = correction;
  const suggestions = findings.filter((finding) => !draft.decisions[getFindingKey(finding)]);
  const isFourPart = useMemo(() => listScoreChords(score) !== undefined, [score]);

  function decideFindings(
    items: readonly FindingAnnotation[],
    decision: FindingDecision | undefined,
  ): void {
    updateDraft({ decisions: { ...draft.decisions, ...createDecisions(items, decision) } });
  }

  function renderRow({ remark, mark, decision }: DraftRemark): ReactNode {
    const text = describeRemark(remark);
    const isSelected = mark.number === selectedNumber;
    return (
      <RemarkRow
        key={mark.number}
        mark={mark}
        text={text}
        isExpanded={isSelected || remark.kind === "comment"}
        onPress={() => onSelect(isSelected ? undefined : mark.number)}
      >
        {remark.kind === "finding" ? (
          <DecisionButtons
            title={text.title}
            decision={decision}
            onDecide={(next) => decideFindings([remark], next)}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            label={t("deleteRemark")}
            onPress={() =>
              updateDraft({ annotations: draft.annotations.filter((item) => item !== remark) })
            }
          />
        )}
      </RemarkRow>
    );
  }

  return (
    <>
      <SectionHeader
        title={t("findings.title")}
        trailing={
          suggestions.length > 0 && (
            <AppText variant="footnote" color="textMuted">
              {t("findings.toReview", { total: suggestions.length })}
            </AppText>
          )
        }
      />
      {!isFourPart && (
        <InlineNotice tone="info" icon="information-circle" message={t("findings.notFourPart")} />
      )}
      {isFourPart && findings.length === 0 && (
        <InlineNotice tone="primary" icon="checkmark-circle" message={t("findings.none")} />
      )}
      {remarks.length > 0 && <CardList>{remarks.slice(0, rowCount).map(renderRow)}</CardList>}
      {remarks.length > rowCount && (
        <Button
          label={t("findings.showMore")}
          variant="plain"
          onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
        />
      )}
      {suggestions.length > 1 && (
        <ButtonRow>
          <Button
            label={t("findings.dismissAll")}
            variant="outline"
            isCompact
            onPress={() => decideFindings(suggestions, "dismissed")}
          />
          <Button
            label={t("findings.acceptAll")}
            variant="tonal"
            isCompact
            onPress={() => decideFindings(suggestions, "accepted")}
          />
        </ButtonRow>
      )}
    </>
  );
}
