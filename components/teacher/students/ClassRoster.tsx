import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import OptionRow from "@/components/common/OptionRow";
import SectionHeader from "@/components/common/SectionHeader";
import SectionLink from "@/components/common/SectionLink";
import SegmentedControl from "@/components/common/SegmentedControl";
import { groupBy } from "@/music/arrays";
import type { Student } from "@/types/resources";
import { sortByGrade } from "@/utils/students";

import StudentList from "./StudentList";

const MAX_SEGMENT_COUNT = 3;
const NO_CLASS_ID = "";

type ClassRosterProps = { students: readonly Student[]; onRefresh: () => PromiseLike<unknown> };

/** A choice of class, and that class's students. */
export default function ClassRoster({ students, onRefresh }: ClassRosterProps): ReactNode {
  const { t } = useTranslation("students");
  const navigation = useNavigation();
  const [selectedClassId, setSelectedClassId] = useState<string>();
  const [isSortedByGrade, setIsSortedByGrade] = useState(false);

  const groups = [...groupBy(students, ({ schoolClass }) => schoolClass?.id ?? NO_CLASS_ID)]
    .map(([value, members]) => {
      const schoolClass = members[0]?.schoolClass;
      return { value, label: schoolClass?.name ?? t("noClass"), schoolClass, members };
    })
    .sort((first, second) => first.label.localeCompare(second.label));
  const group = groups.find(({ value }) => value === selectedClassId) ?? groups[0];
  if (!group) {
    return <StudentList students={[]} onRefresh={onRefresh} />;
  }

  const { schoolClass, members } = group;
  const pickerProps = { options: groups, value: group.value, onChange: setSelectedClassId };
  const hasManyClasses = groups.length > MAX_SEGMENT_COUNT;
  const header = (
    <>
      {hasManyClasses && (
        <Card isFlush>
          <OptionRow {...pickerProps} title={t("class")} icon="people-outline" />
        </Card>
      )}
      {!hasManyClasses && groups.length > 1 && (
        <SegmentedControl {...pickerProps} label={t("class")} />
      )}
      {schoolClass && (
        <Card isFlush>
          <ListRow
            title={t("overview.title")}
            subtitle={t("overview.summary", { name: schoolClass.name })}
            leading={<IconTile icon="stats-chart-outline" />}
            onPress={() => navigation.navigate("SchoolClass", { schoolClass })}
          />
        </Card>
      )}
      <SectionHeader
        title={t("count", { count: members.length })}
        trailing={
          <SectionLink
            label={t(isSortedByGrade ? "byGrade" : "byName")}
            icon="swap-vertical"
            onPress={() => setIsSortedByGrade(!isSortedByGrade)}
          />
        }
      />
    </>
  );
  return (
    <StudentList
      students={isSortedByGrade ? sortByGrade(members) : members}
      header={header}
      onRefresh={onRefresh}
    />
  );
}
