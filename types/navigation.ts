import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type {
  AttemptCreate,
  ClassSession,
  Homework,
  SchoolClass,
  ScoreSummary,
  Student,
} from "./resources";

/** The screens of the School tab, which keep the tab bar. */
export type SchoolStackParams = {
  School: undefined;
  Book: undefined;
  Chapter: RootStackParams["Chapter"];
  Discussions: undefined;
  Progress: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  Credits: undefined;
  Timetable: { day: string };
};

export type TabParams = {
  HomeTab: undefined;
  StudentsTab: undefined;
  ScoresTab: undefined;
  ExercisesTab: undefined;
  HomeworkTab: undefined;
  SchoolTab: NavigatorScreenParams<SchoolStackParams> | undefined;
};

/** The screens that cover the tab bar. Each role's navigator registers only its own. */
export type RootStackParams = {
  SignIn: undefined;
  ForgotPassword: { identifier: string };
  ResetPassword: { identifier: string; isCodeSent: boolean };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ScoreEditor: { scoreId: string };
  HomeworkDetail: { homeworkId: string };
  /** With parameters, edits that homework. */
  AssignHomework: { homework: Homework; studentIds: string[] } | undefined;
  Correction: { submissionId: string };
  Thread: { id: string; classId: string; title: string };
  /** Also in the School stack. A rule card opens this one, so that Back returns to the card. */
  Chapter: { chapterId: string };
  PitchCheck: undefined;
  SessionDetail: { session: ClassSession };
  /** With `session`, edits that session. */
  SessionForm: { day: string; session?: ClassSession };
  SchoolClass: { schoolClass: SchoolClass };
  Student: { student: Student };
  StudentAttempt: { attempt: AttemptCreate; studentName: string };
  StudentScore: { score: ScoreSummary; studentName: string };
  ExerciseRunner: { exerciseId: string };
  ExerciseResult: { attempt: AttemptCreate; attemptNumber?: number; previousBestScore?: number };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type SchoolScreenProps<Name extends keyof SchoolStackParams> = NativeStackScreenProps<
  SchoolStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends RootStackParams {}
  }
}
