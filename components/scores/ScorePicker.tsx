import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import CardList from "@/components/common/CardList";
import IconTile from "@/components/common/IconTile";
import InlineNotice from "@/components/common/InlineNotice";
import ListRow from "@/components/common/ListRow";
import TextField from "@/components/common/TextField";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { Score } from "@/music/score/model";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { openScore } from "@/store/scores/scores";
import { selectScoreRecords } from "@/store/scores/scores.slice";

const MAX_ROW_COUNT = 8;

type ScorePickerProps = { onSelect: (score: Score, scoreId: string) => void };

/** The user's latest scores, with a search for the others, for use in a sheet. */
export default function ScorePicker({ onSelect }: ScorePickerProps): ReactNode {
  const { t } = useTranslation("scorePicker");
  const dispatch = useAppDispatch();
  const getDayLabel = useDayLabel();
  const records = useAppSelector(selectScoreRecords);
  const [searchText, setSearchText] = useState("");
  const [hasFailed, setHasFailed] = useState(false);
  const matches = records.filter(({ title }) =>
    title.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function selectScore(scoreId: string): void {
    dispatch(openScore(scoreId)).then(
      ({ score }) => onSelect(score, scoreId),
      () => setHasFailed(true),
    );
  }

  return (
    <>
      {records.length > MAX_ROW_COUNT && (
        <TextField
          label={t("search")}
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {hasFailed && <InlineNotice message={t("openFailed")} />}
      {matches.length === 0 ? (
        <AppText color="textMuted">{t("empty")}</AppText>
      ) : (
        <CardList>
          {matches.slice(0, MAX_ROW_COUNT).map(({ id, title, updatedAt }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={getDayLabel(updatedAt)}
              leading={<IconTile icon="musical-notes-outline" />}
              onPress={() => selectScore(id)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
