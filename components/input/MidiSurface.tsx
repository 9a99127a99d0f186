import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import InlineNotice from "@/components/common/InlineNotice";
import ListRow from "@/components/common/ListRow";
import StatusPill from "@/components/common/StatusPill";
import type { NoteInput } from "@/hooks/input/useNoteInput";

import InputModeIcon from "./InputModeIcon";

type MidiSurfaceProps = { input: NoteInput };

export default function MidiSurface({ input }: MidiSurfaceProps): ReactNode {
  const { t } = useTranslation("input");
  if (!input.midiDevice) {
    return <InlineNotice message={t("midi.disconnected")} tone="warning" icon="pause-circle" />;
  }
  return (
    <ListRow
      title={input.midiDevice.name}
      subtitle={t("midi.hint")}
      leading={<InputModeIcon mode="midi" color="primary" size={32} />}
      trailing={<StatusPill label={t("midi.connected")} tone="primary" />}
    />
  );
}
