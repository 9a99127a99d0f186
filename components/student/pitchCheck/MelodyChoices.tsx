import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import IconButton from "@/components/common/IconButton";
import ListRow from "@/components/common/ListRow";
import { useNoteName } from "@/hooks/input/useNoteName";
import {
  createBuiltInMelody,
  createSingleNoteMelody,
  MELODY_IDS,
} from "@/music/pitchCheck/builtInMelodies";
import type { Score } from "@/music/score/model";
import { REFERENCE_MIDI_NUMBER } from "@/music/theory/frequency";

/** A3 to A5 fit the treble staff; any octave is accepted. */
const TARGET_RANGE = { lowest: 57, highest: 81 };

type MelodyChoicesProps = { onSelect: (melody: Score) => void };

export default function MelodyChoices({ onSelect }: MelodyChoicesProps): ReactNode {
  const { t } = useTranslation("pitchCheck");
  const getNoteName = useNoteName();
  const [midiNumber, setMidiNumber] = useState(REFERENCE_MIDI_NUMBER);
  return (
    <CardList>
      <ListRow
        title={t("melodies.singleNote")}
        trailing={
          <>
            <IconButton
              icon="remove"
              label={t("lower")}
              variant="outline"
              isDisabled={midiNumber <= TARGET_RANGE.lowest}
              onPress={() => setMidiNumber(midiNumber - 1)}
            />
            <Button
              label={getNoteName(midiNumber)}
              icon="mic-outline"
              isCompact
              onPress={() => onSelect(createSingleNoteMelody(midiNumber, t("melodies.singleNote")))}
            />
            <IconButton
              icon="add"
              label={t("higher")}
              variant="outline"
              isDisabled={midiNumber >= TARGET_RANGE.highest}
              onPress={() => setMidiNumber(midiNumber + 1)}
            />
          </>
        }
      />
      {MELODY_IDS.map((id) => (
        <ListRow
          key={id}
          title={t(`melodies.${id}`)}
          onPress={() => onSelect(createBuiltInMelody(id, t(`melodies.${id}`)))}
        />
      ))}
    </CardList>
  );
}
