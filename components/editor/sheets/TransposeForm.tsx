import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import ListRow from "@/components/common/ListRow";
import SegmentedControl from "@/components/common/SegmentedControl";
import { transposeSelection } from "@/music/editing/range";
import { parseInterval } from "@/music/theory/interval";

import type { SheetProps } from "../types";

export default function TransposeForm({ editor, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("editor");
  const [direction, setDirection] = useState(1);

  function transposeBy(intervalName: string): void {
    const { steps, semitones } = parseInterval(intervalName);
    const interval = { steps: steps * direction, semitones: semitones * direction };
    editor.applyEdit((state) => transposeSelection(state, interval));
    onClose();
  }

  return (
    <>
      <SegmentedControl
        label={t("transpose.direction")}
        options={[
          { value: 1, label: t("transpose.up") },
          { value: -1, label: t("transpose.down") },
        ]}
        value={direction}
        onChange={setDirection}
      />
      <CardList>
        {Object.entries(t("transpose.intervals", { returnObjects: true })).map(([name, title]) => (
          <ListRow key={name} title={title} onPress={() => transposeBy(name)} />
        ))}
      </CardList>
    </>
  );
}
