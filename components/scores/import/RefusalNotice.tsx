import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import InlineNotice from "@/components/common/InlineNotice";
import { type ImportError, MAX_SCORE_MEGABYTES } from "@/music/formats/musicxml/importError";
import { MAX_MEASURE_COUNT, MAX_STAFF_COUNT } from "@/music/score/limits";

const LIMITS = {
  maxMegabytes: MAX_SCORE_MEGABYTES,
  maxMeasureCount: MAX_MEASURE_COUNT,
  maxStaffCount: MAX_STAFF_COUNT,
};

type RefusalNoticeProps = { error: ImportError };

export default function RefusalNotice({ error }: RefusalNoticeProps): ReactNode {
  const { t } = useTranslation("scoreFiles");
  const { lineNumber = "", measureNumber = "", elementName = "" } = error.details;
  const values = { ...LIMITS, lineNumber, measureNumber, elementName };
  return <InlineNotice message={t(`refusals.${error.code}`, values)} />;
}
