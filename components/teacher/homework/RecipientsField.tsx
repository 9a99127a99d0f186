import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import CardList from "@/components/common/CardList";
import FieldError from "@/components/common/FieldError";
import Icon from "@/components/common/Icon";
import ListRow from "@/components/common/ListRow";
import QueryView from "@/components/common/QueryView";
import RadioRow from "@/components/common/RadioRow";
import SegmentedControl from "@/components/common/SegmentedControl";
import Touchable from "@/components/common/Touchable";
import { useAccount } from "@/context/SessionContext";
import { useListStudentsQuery } from "@/services/students.service";
import type { AssignmentDraft } from "@/store/homework/teacherDrafts.slice";
import type { Schemas, Student } from "@/types/resources";

const AUDIENCES = ["wholeClass", "chosenStudents"] as const;

type RecipientsFieldProps = { control: Control<AssignmentDraft> };

export default function RecipientsField({ control }: RecipientsFieldProps): ReactNode {
  const { t } = useTranslation("homework");
  const { classes } = useAccount().user;
  const query = useListStudentsQuery();
  const audience = useController({ control, name: "audience" }).field;
  const classId = useController({
    control,
    name: "classId",
    rules: {
      validate: (id, values) =>
        values.audience !== "wholeClass" || id !== null || t("assign.classRequired"),
    },
  });
  const studentIds = useController({
    control,
    name: "studentIds",
    rules: {
      validate: (ids, values) =>
        values.audience === "wholeClass" || ids.length > 0 || t("assign.studentsRequired"),
    },
  });
  const isForWholeClass = audience.value === "wholeClass";
  const { error } = (isForWholeClass ? classId : studentIds).fieldState;

  function renderClass({ id, name }: Schemas["ClassResponse"]): ReactNode {
    const count = query.currentData?.filter(({ schoolClass }) => schoolClass?.id === id).length;
    return (
      <RadioRow
        key={id}
        title={name}
        trailing={
          count !== undefined && (
            <AppText variant="footnote" color="textMuted">
              {t("assign.studentCount", { count })}
            </AppText>
          )
        }
        isSelected={id === classId.field.value}
        onSelect={() => classId.field.onChange(id)}
      />
    );
  }

  function renderStudent({ id, displayName, schoolClass }: Student): ReactNode {
    const { value: ids, onChange } = studentIds.field;
    const isChosen = ids.includes(id);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => onChange(isChosen ? ids.filter((other) => other !== id) : [...ids, id])}
      >
        <ListRow
          title={displayName}
          value={schoolClass?.name}
          leading={
            <Icon
              name={isChosen ? "checkbox" : "square-outline"}
              size={24}
              color={isChosen ? "primary" : "borderStrong"}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t("assign.recipients")}
      </AppText>
      <SegmentedControl
        label={t("assign.recipients")}
        options={AUDIENCES.map((value) => ({ value, label: t(`assign.${value}`) }))}
        value={audience.value}
        onChange={audience.onChange}
      />
      <FieldError message={error?.message} />
      {isForWholeClass ? (
        <CardList>{classes.map(renderClass)}</CardList>
      ) : (
        <QueryView query={query} errorTitle={t("assign.studentsFailed")}>
          {(students) => <CardList>{students.map(renderStudent)}</CardList>}
        </QueryView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
