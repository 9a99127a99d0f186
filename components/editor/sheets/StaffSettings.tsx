import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import OptionRow from "@/components/common/OptionRow";
import SectionHeader from "@/components/common/SectionHeader";
import KeyPicker from "@/components/scores/KeyPicker";
import MenuRow from "@/components/scores/MenuRow";
import MetreRow from "@/components/scores/MetreRow";
import PickupRow from "@/components/scores/PickupRow";
import { getItem } from "@/music/arrays";
import { placeCaret, restructureScore } from "@/music/editing/editorState";
import { getStaffAt } from "@/music/editing/entryPitch";
import { insertMeasures, removeMeasures, resizeFirstMeasure } from "@/music/editing/measures";
import { setTimeSignature } from "@/music/editing/metre";
import { getRange, VOICE_INDICES } from "@/music/editing/range";
import { addStaff, removeStaff, setClef, setKey } from "@/music/editing/staves";
import { getMeasureNumber } from "@/music/engraving/systemPlan";
import { CLEFS, isSameClef } from "@/music/score/clef";
import { getClefAt } from "@/music/score/events";
import type { Score, ScorePosition } from "@/music/score/model";
import { getFullMeasureTicks } from "@/music/score/timeSignature";

import type { SheetProps } from "../types";

const CLEF_NAMES = Object.keys(CLEFS) as (keyof typeof CLEFS)[];
const APPENDED_MEASURE_COUNT = 4;

type ScoreUpdate = (score: Score, caret: ScorePosition) => Score;

/** Staves, measures and signatures, all at the caret. */
export default function StaffSettings({ editor, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation(["editor", "notation"]);
  const { state, applyEdit } = editor;
  const { measureIndex, staffIndex, voiceIndex, offset } = state.caret;
  const measure = getItem(state.score.measures, measureIndex);
  const firstMeasure = getItem(state.score.measures, 0);
  const fullTicks = getFullMeasureTicks(firstMeasure.timeSignature);
  const staff = getStaffAt(state.score, state.caret);
  const bar = getMeasureNumber(state.score, measureIndex);
  const { start, end } = state.rangeAnchor
    ? getRange(state)
    : { start: state.caret, end: state.caret };
  const selectedCount = end.measureIndex - start.measureIndex + 1;

  function updateScore(update: ScoreUpdate): void {
    applyEdit((current) => restructureScore(current, update));
  }

  /** For an edit that can be refused: the sheet would hide the reason. */
  function updateAndClose(update: ScoreUpdate): void {
    updateScore(update);
    onClose();
  }

  return (
    <>
      <CardList>
        <OptionRow
          title={t("keys.staff")}
          icon="reorder-four-outline"
          options={measure.staves.map((_, index) => ({
            value: index,
            label: t("staff.number", { number: index + 1 }),
          }))}
          value={staffIndex}
          onChange={(index) =>
            applyEdit((current) => placeCaret(current, { staffIndex: index, voiceIndex: 0 }))
          }
        />
        <OptionRow
          title={t("notation:voiceSelector")}
          icon="layers-outline"
          options={VOICE_INDICES.map((index) => ({
            value: index,
            label: t("notation:numberedVoice", { number: index + 1 }),
          }))}
          value={voiceIndex}
          onChange={(index) => applyEdit((current) => placeCaret(current, { voiceIndex: index }))}
        />
        <OptionRow
          title={t("staff.clef")}
          icon="musical-note-outline"
          options={CLEF_NAMES.map((name, index) => ({ value: index, label: t(`clefs.${name}`) }))}
          value={CLEF_NAMES.findIndex((name) => isSameClef(CLEFS[name], getClefAt(staff, offset)))}
          onChange={(index) =>
            updateScore((score, caret) => setClef(score, caret, CLEFS[getItem(CLEF_NAMES, index)]))
          }
        />
        <MenuRow
          title={t("staff.add")}
          icon="add"
          onPress={() => updateAndClose((score) => addStaff(score, CLEFS.bass))}
        />
        <MenuRow
          title={t("staff.remove", { number: staffIndex + 1 })}
          icon="trash-outline"
          tone="danger"
          onPress={() => updateAndClose((score) => removeStaff(score, staffIndex))}
        />
      </CardList>
      <SectionHeader title={t("staff.fromBar", { bar })} />
      <KeyPicker
        value={staff.key}
        onChange={(key) => updateScore((score) => setKey(score, measureIndex, key))}
      />
      <CardList>
        <MetreRow
          value={measure.timeSignature}
          onChange={(metre) =>
            updateAndClose((score) => setTimeSignature(score, measureIndex, metre))
          }
        />
      </CardList>
      <SectionHeader title={t("staff.bars")} />
      <CardList>
        <PickupRow
          timeSignature={firstMeasure.timeSignature}
          value={firstMeasure.ticks < fullTicks ? firstMeasure.ticks : 0}
          onChange={(ticks) =>
            updateAndClose((score) => resizeFirstMeasure(score, ticks || fullTicks))
          }
        />
        <MenuRow
          title={t("staff.insertBar", { bar })}
          icon="enter-outline"
          onPress={() => updateAndClose((score) => insertMeasures(score, measureIndex, 1))}
        />
        <MenuRow
          title={t("staff.appendBars", { number: APPENDED_MEASURE_COUNT })}
          icon="add"
          onPress={() =>
            updateAndClose((score) =>
              insertMeasures(score, score.measures.length, APPENDED_MEASURE_COUNT),
            )
          }
        />
        <MenuRow
          title={t("staff.removeBars", { bar, count: selectedCount })}
          icon="trash-outline"
          tone="danger"
          onPress={() =>
            updateAndClose((score) => removeMeasures(score, start.measureIndex, selectedCount))
          }
        />
      </CardList>
    </>
  );
}
