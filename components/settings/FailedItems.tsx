import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import IconButton from "@/components/common/IconButton";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { removeItem, selectOutboxItems, setItemFailure } from "@/store/outbox/outbox.slice";

/** The queued writes that failed, each with Retry and Discard. */
export default function FailedItems(): ReactNode {
  const { t } = useTranslation(["outbox", "common", "errors"]);
  const dispatch = useAppDispatch();
  const failedItems = useAppSelector(selectOutboxItems).filter((item) => item.failureCode);
  const [discardedId, setDiscardedId] = useState<string>();

  function discardItem(): void {
    if (discardedId) {
      dispatch(removeItem(discardedId));
    }
    setDiscardedId(undefined);
  }

  if (failedItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("failedTitle")} />
      <CardList>
        {failedItems.map(({ id, kind, failureCode }) => (
          <ListRow
            key={id}
            title={t(`kinds.${kind}`)}
            subtitle={failureCode && t(`errors:${failureCode}`)}
            trailing={
              <>
                <IconButton
                  icon="trash-outline"
                  label={t("common:discard")}
                  variant="outline"
                  onPress={() => setDiscardedId(id)}
                />
                <IconButton
                  icon="refresh"
                  label={t("common:retry")}
                  variant="tonal"
                  onPress={() => dispatch(setItemFailure({ id, failureCode: undefined }))}
                />
              </>
            }
          />
        ))}
      </CardList>
      <ConfirmDialog
        isVisible={discardedId !== undefined}
        title={t("discardTitle")}
        message={t("discardHint")}
        confirmLabel={t("common:discard")}
        isDestructive
        onConfirm={discardItem}
        onCancel={() => setDiscardedId(undefined)}
      />
    </>
  );
}
