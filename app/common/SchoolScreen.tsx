import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import BookCard from "@/components/book/BookCard";
import DiscussionsCard from "@/components/chat/DiscussionsCard";
import AppBar from "@/components/common/AppBar";
import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import StatusPill from "@/components/common/StatusPill";
import ProgressCard from "@/components/student/progress/ProgressCard";
import TimetableCard from "@/components/timetable/TimetableCard";
import { useAccount } from "@/context/SessionContext";
import type { SchoolScreenProps } from "@/types/navigation";

export default function SchoolScreen({ navigation }: SchoolScreenProps<"School">): ReactNode {
  const { t } = useTranslation(["common", "settings"]);
  const { role, classes } = useAccount().user;
  const studentClass = role === "student" ? classes[0] : undefined;
  return (
    <Screen>
      <AppBar title={t("tabs.school")}>
        {studentClass && <StatusPill label={studentClass.name} tone="neutral" />}
      </AppBar>
      <OfflineBanner />
      <ScrollContent>
        <TimetableCard onOpen={(day) => navigation.navigate("Timetable", { day })} />
        <BookCard onOpen={() => navigation.navigate("Book")} />
        <DiscussionsCard onOpen={() => navigation.navigate("Discussions")} />
        {role === "student" && <ProgressCard onOpen={() => navigation.navigate("Progress")} />}
        <Card isFlush>
          <ListRow
            title={t("settings:title")}
            subtitle={t("settings:summary")}
            leading={<IconTile icon="settings-outline" />}
            onPress={() => navigation.navigate("Settings")}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
