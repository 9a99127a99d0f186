import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import OptionRow from "@/components/common/OptionRow";
import TextField from "@/components/common/TextField";
import { useLocale } from "@/hooks/useLocale";
import { createTemplateScore, TEMPLATE_IDS, type TemplateId } from "@/music/editing/templates";
import type { Score } from "@/music/score/model";
import { parseTimeSignature, type TimeSignature } from "@/music/score/timeSignature";
import { parseKey } from "@/music/theory/key";
import { MAX_TITLE_LENGTH } from "@/store/scores/scores";

import KeyPicker from "./KeyPicker";
import MetreRow from "./MetreRow";
import PickupRow from "./PickupRow";

type NewScoreFormProps = { defaultTitle?: string; onCreate: (score: Score) => void };

export default function NewScoreForm({
  defaultTitle = "",
  onCreate,
}: NewScoreFormProps): ReactNode {
  const { t } = useTranslation("scores");
  const { figureConvention } = useLocale();
  const [title, setTitle] = useState(defaultTitle);
  const [templateId, setTemplateId] = useState<TemplateId>("fourPart");
  const [key, setKey] = useState(parseKey("C"));
  const [timeSignature, setTimeSignature] = useState(parseTimeSignature("4/4"));
  const [pickupTicks, setPickupTicks] = useState(0);

  function selectMetre(metre: TimeSignature): void {
    setTimeSignature(metre);
    setPickupTicks(0);
  }

  function submitScore(): void {
    const options = { templateId, title, figureConvention, key, timeSignature, pickupTicks };
    onCreate(createTemplateScore({ ...options, getPartName: (partId) => t(`parts.${partId}`) }));
  }

  return (
    <>
      <TextField
        label={t("title")}
        placeholder={t("untitled")}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        value={title}
        onChangeText={setTitle}
      />
      <CardList>
        <OptionRow
          title={t("template")}
          icon="albums-outline"
          options={TEMPLATE_IDS.map((id) => ({ value: id, label: t(`templates.${id}`) }))}
          value={templateId}
          onChange={setTemplateId}
        />
        <MetreRow value={timeSignature} onChange={selectMetre} />
        <PickupRow timeSignature={timeSignature} value={pickupTicks} onChange={setPickupTicks} />
      </CardList>
      <KeyPicker value={key} onChange={setKey} />
      <Button label={t("create")} onPress={submitScore} />
    </>
  );
}
