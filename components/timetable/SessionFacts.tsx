import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import AppText from "@/components/common/AppText";
import Avatar from "@/components/common/Avatar";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import CardList from "@/components/common/CardList";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";
import { useDayFormat } from "@/hooks/useDayFormat";
import type { ClassSession } from "@/types/resources";
import { isWebLink } from "@/utils/timetable";
import { showToast } from "@/utils/toast";

type SessionFactsProps = { session: ClassSession };

export default function SessionFacts({ session }: SessionFactsProps): ReactNode {
  const { t } = useTranslation(["timetable", "common"]);
  const formatDay = useDayFormat();
  const { location, note } = session;
  const isOnline = isWebLink(location);
  const period = `${session.startTime} – ${session.endTime}`;

  function openLink(): void {
    Linking.openURL(location).catch(() => showToast("error", t("detail.linkFailed")));
  }

  return (
    <>
      <CardList>
        <ListRow
          title={formatDay(session.day, "EEEE d MMMM y")}
          subtitle={session.isWeekly ? `${period} · ${t("form.weekly")}` : period}
          leading={<IconTile icon="time-outline" />}
        />
        <ListRow
          title={isOnline ? t("online") : location}
          subtitle={isOnline ? location : undefined}
          leading={<IconTile icon={isOnline ? "videocam-outline" : "location-outline"} />}
        />
        <ListRow
          title={session.teacherName}
          subtitle={`${t("common:roles.teacher")} · ${session.className}`}
          leading={<Avatar name={session.teacherName} size={38} />}
        />
      </CardList>
      {isOnline && !session.isCancelled && (
        <Button label={t("detail.join")} icon="videocam" onPress={openLink} />
      )}
      {note !== "" && (
        <>
          <SectionHeader title={t("detail.note")} />
          <Card>
            <AppText variant="quote" color="textSecondary" selectable>
              {note}
            </AppText>
          </Card>
        </>
      )}
    </>
  );
}
