import type { components } from "./api";

/** Every request and response type: `Schemas["AttemptCreate"]`. Frequent ones have an alias. */
export type Schemas = components["schemas"];

export type Attempt = Schemas["AttemptResponse"];
export type AttemptCreate = Schemas["AttemptCreate"];
export type AttemptSummary = Schemas["AttemptSummaryResponse"];
export type Chapter = Schemas["ChapterResponse"];
export type ChapterExample = Schemas["ChapterExampleResponse"];
export type Exercise = Schemas["ExerciseResponse"];
export type ExerciseFamily = Schemas["ExerciseFamily"];
export type ExercisePrompt = Exercise["prompt"];
export type Homework = Schemas["HomeworkResponse"];
export type StoredFile = Schemas["StoredFileResponse"];
export type Submission = Schemas["SubmissionResponse"];
export type SubmissionSummary = Schemas["SubmissionSummaryResponse"];
export type Language = keyof Schemas["LocalizedText"];
export type PartWritingPrompt = Schemas["PartWritingPrompt"];
export type Profile = Schemas["ProfileResponse"];
export type ScoreSummary = Schemas["ScoreSummaryResponse"];
export type Progress = Schemas["ProgressResponse"];
export type QuizPrompt = Exclude<ExercisePrompt, PartWritingPrompt>;
export type Message = Schemas["MessageResponse"];
export type OutgoingMessage = Omit<Schemas["SendFrame"], "type">;
export type Thread = Schemas["ThreadResponse"];
export type ClassSession = Schemas["ClassSessionResponse"];
export type SchoolClass = Schemas["ClassResponse"];
export type SeriesScope = NonNullable<Schemas["CancellationUpdate"]["scope"]>;
export type Student = Schemas["StudentResponse"];
