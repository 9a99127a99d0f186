import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import SectionHeader from "@/components/common/SectionHeader";
import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import { useScorePreview } from "@/hooks/scores/useScorePreview";
import { useAppSelector } from "@/store/hooks";
import { type ScoreRecord, selectScoreRecord } from "@/store/scores/scores.slice";

type DraftPreviewProps = { scoreId: string };

/** The first bars of the score that the student has not handed in yet. */
export default function DraftPreview({ scoreId }: DraftPreviewProps): ReactNode {
  const { t } = useTranslation("homework");
  const record = useAppSelector((state) => selectScoreRecord(state, scoreId));
  if (!record) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t("work.draft")} />
      <Card>
        <AppText variant="label">{record.title}</AppText>
        <FirstSystem record={record} />
      </Card>
    </>
  );
}

function FirstSystem({ record }: { record: ScoreRecord }): ReactNode {
  const preview = useScorePreview(record);
  return preview && <ScoreThumbnail score={preview} height={190} staffSpace={7} />;
}
