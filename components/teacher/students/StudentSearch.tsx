import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import TextField from "@/components/common/TextField";
import type { Student } from "@/types/resources";
import { searchStudents } from "@/utils/students";

import StudentList from "./StudentList";

type StudentSearchProps = { students: readonly Student[]; onRefresh: () => PromiseLike<unknown> };

export default function StudentSearch({ students, onRefresh }: StudentSearchProps): ReactNode {
  const { t } = useTranslation("students");
  const [searchText, setSearchText] = useState("");
  return (
    <StudentList
      students={searchStudents(students, searchText)}
      header={
        <TextField
          label={t("search.label")}
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      }
      placeholder={<EmptyState title={t("search.empty")} hint={t("search.emptyHint")} />}
      onRefresh={onRefresh}
    />
  );
}
