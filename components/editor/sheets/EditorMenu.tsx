import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import CardList from "@/components/common/CardList";
import MenuRow from "@/components/scores/MenuRow";
import ValueStepper from "@/components/scores/ValueStepper";
import { useOpenHomework } from "@/hooks/homework/useOpenHomework";
import { useScoreExport } from "@/hooks/scores/useScoreExport";
import type { Score } from "@/music/score/model";

import { ZOOM_PERCENT } from "../canvas/ZoomArea";
import type { PanelProps, SheetProps } from "../types";

export type EditorMenuProps = PanelProps &
  SheetProps & { zoomPercent: number; onZoom: (zoomPercent: number) => void };

export default function EditorMenu({
  editor,
  zoomPercent,
  onZoom,
  onSelectPanel,
  onOpenSheet,
  onClose,
}: EditorMenuProps): ReactNode {
  const { t } = useTranslation("editor");
  const { exportAsMusicXml, exportAsMidi, printScore } = useScoreExport();
  const hasOpenHomework = useOpenHomework().length > 0;

  function checkHarmony(): void {
    onSelectPanel("findings");
    onClose();
  }

  function runExport(exportScore: (score: Score) => Promise<void>): void {
    // iOS presents the share and print dialogs from this sheet, which must stay until they close.
    void exportScore(editor.state.score).then(onClose);
  }

  return (
    <>
      {hasOpenHomework && (
        <CardList>
          <MenuRow
            title={t("sheets.submit")}
            icon="paper-plane-outline"
            onPress={() => onOpenSheet("submit")}
          />
        </CardList>
      )}
      <CardList>
        <MenuRow title={t("check.title")} icon="checkmark-done-outline" onPress={checkHarmony} />
        <MenuRow
          title={t("sheets.playback")}
          icon="volume-medium-outline"
          onPress={() => onOpenSheet("playback")}
        />
        <MenuRow
          title={t("sheets.staff")}
          icon="reorder-four-outline"
          onPress={() => onOpenSheet("staff")}
        />
      </CardList>
      <CardList>
        <MenuRow
          title={t("menu.exportMusicXml")}
          icon="share-outline"
          onPress={() => runExport(exportAsMusicXml)}
        />
        <MenuRow
          title={t("menu.exportMidi")}
          icon="musical-note-outline"
          onPress={() => runExport(exportAsMidi)}
        />
        <MenuRow
          title={t("menu.print")}
          icon="print-outline"
          onPress={() => runExport(printScore)}
        />
      </CardList>
      <CardList>
        <MenuRow
          title={t("sheets.rename")}
          icon="pencil-outline"
          onPress={() => onOpenSheet("rename")}
        />
        <MenuRow
          title={t("sheets.shortcuts")}
          icon="keypad-outline"
          onPress={() => onOpenSheet("shortcuts")}
        />
      </CardList>
      <Card>
        <ValueStepper
          {...ZOOM_PERCENT}
          title={t("percent", { value: zoomPercent })}
          subtitle={t("menu.zoom")}
          decrementLabel={t("menu.zoomOut")}
          incrementLabel={t("menu.zoomIn")}
          value={zoomPercent}
          onChange={onZoom}
        />
      </Card>
    </>
  );
}
