import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import IconButton from "@/components/common/IconButton";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import ImportReportSheet from "@/components/scores/import/ImportReportSheet";
import NewScoreForm from "@/components/scores/NewScoreForm";
import ScoreActionsSheet from "@/components/scores/ScoreActionsSheet";
import ScoreGrid from "@/components/scores/ScoreGrid";
import { useScoreImport } from "@/hooks/scores/useScoreImport";
import { useScoreList } from "@/hooks/scores/useScoreList";
import { useScoreTask } from "@/hooks/scores/useScoreTask";
import type { Score } from "@/music/score/model";
import { createScore } from "@/store/scores/scores";
import type { ScoreRecord } from "@/store/scores/scores.slice";

export default function ScoresScreen(): ReactNode {
  const { t } = useTranslation(["scores", "common"]);
  const navigation = useNavigation();
  const query = useScoreList();
  const runTask = useScoreTask();
  const [isSearching, setIsSearching] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const [menuRecord, setMenuRecord] = useState<ScoreRecord>();
  const records = query.currentData ?? [];

  function openEditor(scoreId: string): void {
    navigation.navigate("ScoreEditor", { scoreId });
  }

  async function addScore(score: Score): Promise<void> {
    setIsCreating(false);
    const scoreId = await runTask(
      createScore({ ...score, title: score.title.trim() || t("untitled") }),
    );
    if (scoreId) {
      openEditor(scoreId);
    }
  }

  const scoreImport = useScoreImport((score) => void addScore(score));
  const importButton = (
    <Button
      label={t("import")}
      icon="download-outline"
      variant="plain"
      isCompact
      isLoading={scoreImport.isImporting}
      onPress={scoreImport.startImport}
    />
  );

  return (
    <Screen>
      <AppBar title={t("common:tabs.scores")}>
        {records.length > 0 && (
          <IconButton
            icon={isSearching ? "close" : "search-outline"}
            label={t(isSearching ? "closeSearch" : "search")}
            variant="outline"
            onPress={() => setIsSearching(!isSearching)}
          />
        )}
        <Button label={t("new")} icon="add" isCompact onPress={() => setIsCreating(true)} />
      </AppBar>
      <OfflineBanner query={query} />
      {records.length > 0 ? (
        <ScoreGrid
          records={records}
          isSearching={isSearching}
          headerAction={importButton}
          onOpen={openEditor}
          onOpenMenu={setMenuRecord}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryView query={query} errorTitle={t("loadFailed")}>
            {() => (
              <EmptyState title={t("empty")} hint={t("emptyHint")}>
                <Button label={t("newScore")} icon="add" onPress={() => setIsCreating(true)} />
                {importButton}
              </EmptyState>
            )}
          </QueryView>
        </ScrollContent>
      )}
      <BottomSheet
        isVisible={isCreating}
        title={t("newScore")}
        onClose={() => setIsCreating(false)}
      >
        <NewScoreForm onCreate={(score) => void addScore(score)} />
      </BottomSheet>
      {menuRecord && (
        <ScoreActionsSheet record={menuRecord} onClose={() => setMenuRecord(undefined)} />
      )}
      <ImportReportSheet scoreImport={scoreImport} />
    </Screen>
  );
}
