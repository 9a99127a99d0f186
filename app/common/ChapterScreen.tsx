import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ChapterBar from "@/components/book/ChapterBar";
import ChapterBody from "@/components/book/ChapterBody";
import ChapterExercises from "@/components/book/ChapterExercises";
import ChapterRow from "@/components/book/ChapterRow";
import ChapterVideo from "@/components/book/ChapterVideo";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import { useAccount } from "@/context/SessionContext";
import { useLocale } from "@/hooks/useLocale";
import { selectChapters } from "@/store/book/book.slice";
import { queueReadMark, selectReadChapterIds } from "@/store/book/readMarks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { RootScreenProps, SchoolScreenProps } from "@/types/navigation";

import UnavailableScreen from "./UnavailableScreen";

type ChapterScreenProps = RootScreenProps<"Chapter"> | SchoolScreenProps<"Chapter">;

export default function ChapterScreen({ navigation, route }: ChapterScreenProps): ReactNode {
  const { t } = useTranslation("book");
  const { language } = useLocale();
  const dispatch = useAppDispatch();
  const isStudent = useAccount().user.role === "student";
  const { chapterId } = route.params;
  const chapters = useAppSelector(selectChapters) ?? [];
  const isRead = useAppSelector(selectReadChapterIds).includes(chapterId);
  const chapter = chapters.find(({ id }) => id === chapterId);
  if (!chapter) {
    return <UnavailableScreen />;
  }

  const nextChapter = chapters.find(({ number }) => number === chapter.number + 1);
  const toggleReadMark = (): void => dispatch(queueReadMark({ chapterId, isRead: !isRead }));

  return (
    <Screen background="surface">
      <ChapterBar
        title={t("position", { number: chapter.number, total: chapters.length })}
        isRead={isRead}
        onToggleRead={toggleReadMark}
        onBack={navigation.goBack}
      />
      <OfflineBanner hint={t("offlineHint")} />
      <ScrollContent key={chapterId}>
        <AppText role="heading" variant="title1">
          {chapter.title[language]}
        </AppText>
        {chapter.videoRef && <ChapterVideo key={chapter.videoRef} chapterId={chapterId} />}
        <ChapterBody chapter={chapter} />
        {!isRead && <Button label={t("finish")} icon="checkmark" onPress={toggleReadMark} />}
        {isStudent && <ChapterExercises exerciseIds={chapter.exerciseIds} />}
        {nextChapter && (
          <>
            <SectionHeader title={t("next")} />
            <Card isFlush>
              <ChapterRow
                chapter={nextChapter}
                onPress={() => navigation.setParams({ chapterId: nextChapter.id })}
              />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
