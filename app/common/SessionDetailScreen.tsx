import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SessionActions from "@/components/timetable/SessionActions";
import SessionFacts from "@/components/timetable/SessionFacts";
import SessionStatus from "@/components/timetable/SessionStatus";
import { useAccount } from "@/context/SessionContext";
import { toApiError } from "@/services/http/apiError";
import { useGetSessionQuery } from "@/services/timetable.service";
import type { RootScreenProps } from "@/types/navigation";

import UnavailableScreen from "./UnavailableScreen";

export default function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<"SessionDetail">): ReactNode {
  const { t } = useTranslation("timetable");
  const { user } = useAccount();
  const { currentData, error, isError } = useGetSessionQuery(route.params.session.id);
  const session = currentData ?? route.params.session;
  if (isError && toApiError(error).code === "notFound") {
    return <UnavailableScreen />;
  }
  return (
    <Screen>
      <AppBar title={t("detail.title")} isLarge={false} onBack={navigation.goBack}>
        <SessionStatus session={session} />
      </AppBar>
      <OfflineBanner query={{ isError, currentData: session }} hint={t("offlineHint")} />
      <ScrollContent>
        <AppText role="heading" variant="title1">
          {session.title}
        </AppText>
        <SessionFacts session={session} />
      </ScrollContent>
      {session.teacherId === user.id && <SessionActions session={session} />}
    </Screen>
  );
}
