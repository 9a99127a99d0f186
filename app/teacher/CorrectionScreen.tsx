import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import CorrectionWorkspace from "@/components/teacher/correction/CorrectionWorkspace";
import { useCorrectionQueue } from "@/hooks/homework/useCorrectionQueue";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useGetSubmissionQuery } from "@/services/homework.service";
import type { RootScreenProps } from "@/types/navigation";

export default function CorrectionScreen({
  navigation,
  route,
}: RootScreenProps<"Correction">): ReactNode {
  const { t } = useTranslation(["correction", "homework"]);
  const { submissionId } = route.params;
  const query = useGetSubmissionQuery(submissionId);
  const { index, total, nextId } = useCorrectionQueue(submissionId);
  const submission = query.currentData;
  const closeScreen = useCloseScreen();

  if (!submission) {
    return (
      <Screen>
        <AppBar title={t("title")} isLarge={false} onBack={closeScreen} />
        <ScrollContent>
          <QueryView query={query} errorTitle={t("loadFailed")}>
            {() => null}
          </QueryView>
        </ScrollContent>
      </Screen>
    );
  }
  const progress =
    index < 0
      ? t(`homework:status.${submission.status}`)
      : t("position", { number: index + 1, total });
  return (
    <Screen>
      <CorrectionWorkspace
        key={submissionId}
        submission={submission}
        subtitle={`${submission.homeworkTitle} · ${progress}`}
        onClose={closeScreen}
        onOpenNext={nextId ? () => navigation.setParams({ submissionId: nextId }) : undefined}
      />
    </Screen>
  );
}
