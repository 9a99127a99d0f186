import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import ScoreWorkspace from "@/components/editor/ScoreWorkspace";
import { useOpenedScore } from "@/hooks/scores/useOpenedScore";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useAppSelector } from "@/store/hooks";
import { selectScoreRecord } from "@/store/scores/scores.slice";
import type { RootScreenProps } from "@/types/navigation";

import UnavailableScreen from "./UnavailableScreen";

export default function ScoreEditorScreen({
  navigation,
  route,
}: RootScreenProps<"ScoreEditor">): ReactNode {
  const { t } = useTranslation("editor");
  const { scoreId } = route.params;
  const title = useAppSelector((state) => selectScoreRecord(state, scoreId)?.title);
  const query = useOpenedScore(scoreId);
  useScreenAwake();

  if (query.currentData) {
    return (
      <Screen background="surface">
        <ScoreWorkspace key={scoreId} scoreId={scoreId} opened={query.currentData} />
      </Screen>
    );
  }
  if (title === undefined) {
    return <UnavailableScreen />;
  }
  return (
    <Screen>
      <AppBar title={title} isLarge={false} onBack={navigation.goBack} />
      <ScrollContent>
        <QueryView query={query} errorTitle={t("openFailed")}>
          {() => null}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
