import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "@/components/common/ActionBar";
import AppBar from "@/components/common/AppBar";
import OfflineBanner from "@/components/common/OfflineBanner";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import HomeworkLoader from "@/components/homework/HomeworkLoader";
import InstructionsCard from "@/components/homework/InstructionsCard";
import SubmissionPill from "@/components/homework/SubmissionPill";
import DraftPreview from "@/components/student/homework/DraftPreview";
import DuePill from "@/components/student/homework/DuePill";
import SubmissionSection from "@/components/student/homework/SubmissionSection";
import WorkActions from "@/components/student/homework/WorkActions";
import type { RootScreenProps } from "@/types/navigation";

export default function HomeworkDetailScreen({
  navigation,
  route,
}: RootScreenProps<"HomeworkDetail">): ReactNode {
  const { t } = useTranslation("homework");
  return (
    <HomeworkLoader homeworkId={route.params.homeworkId}>
      {(homework, refetch) => (
        <>
          <AppBar
            title={homework.title}
            titleLineCount={2}
            subtitle={homework.schoolClass?.name}
            isLarge={false}
            onBack={navigation.goBack}
          >
            {homework.submission ? (
              <SubmissionPill status={homework.submission.status} />
            ) : (
              <DuePill dueAt={homework.dueAt} />
            )}
          </AppBar>
          <OfflineBanner hint={t("offlineHint")} />
          <ScrollContent onRefresh={refetch}>
            {homework.submission && <SubmissionSection submission={homework.submission} />}
            <SectionHeader title={t("instructions")} />
            <InstructionsCard homework={homework} />
            {!homework.submission && homework.draftScoreId && (
              <DraftPreview scoreId={homework.draftScoreId} />
            )}
          </ScrollContent>
          {homework.submission?.status !== "corrected" && (
            <ActionBar>
              <WorkActions homework={homework} />
            </ActionBar>
          )}
        </>
      )}
    </HomeworkLoader>
  );
}
