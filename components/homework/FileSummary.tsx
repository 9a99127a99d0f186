import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import { useLocale } from "@/hooks/useLocale";
import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from "@/services/files.service";
import type { StoredFile } from "@/types/resources";

type FileSummaryProps = { file: Pick<StoredFile, "name" | "sizeBytes">; trailing?: ReactNode };

export default function FileSummary({
  file: { name, sizeBytes },
  trailing,
}: FileSummaryProps): ReactNode {
  const { t } = useTranslation("homework");
  const { language } = useLocale();
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  const sizeLabel =
    megabytes < 1
      ? t("files.kilobytes", { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
      : t("files.megabytes", {
          size: megabytes.toLocaleString(language, { maximumFractionDigits: 1 }),
        });
  return (
    <ListRow
      title={name}
      subtitle={sizeLabel}
      leading={<IconTile icon="document-attach-outline" tone="info" />}
      trailing={trailing}
    />
  );
}
