import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import type { ScoreImport } from "@/hooks/scores/useScoreImport";
import { ImportError } from "@/music/formats/musicxml/importError";

import OmissionList from "./OmissionList";
import RefusalNotice from "./RefusalNotice";

type ImportReportSheetProps = {
  /** The result of `useScoreImport`. */
  scoreImport: ScoreImport;
};

/** Shows why a file was refused, or what its import leaves out. */
export default function ImportReportSheet({ scoreImport }: ImportReportSheetProps): ReactNode {
  const { t } = useTranslation("scoreFiles");
  const { report, isImporting, startImport, acceptScore, dismissReport } = scoreImport;
  if (!report) {
    return null;
  }
  const { fileName, outcome } = report;
  const isRefused = outcome instanceof ImportError;
  return (
    <BottomSheet
      isVisible
      title={t(isRefused ? "refusedTitle" : "omissionsTitle")}
      onClose={dismissReport}
    >
      <AppText variant="label" numberOfLines={2}>
        {fileName}
      </AppText>
      {isRefused ? (
        <>
          <RefusalNotice error={outcome} />
          <Button label={t("chooseAnotherFile")} isLoading={isImporting} onPress={startImport} />
        </>
      ) : (
        <>
          <AppText color="textSecondary">{t("omissionsHint")}</AppText>
          <OmissionList omissions={outcome.omissions} />
          <Button label={t("confirmImport")} onPress={() => acceptScore(outcome.score)} />
        </>
      )}
    </BottomSheet>
  );
}
