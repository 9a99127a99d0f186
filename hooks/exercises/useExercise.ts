import { useListExercisesQuery } from "@/services/exercises.service";
import type { Exercise } from "@/types/resources";

/** Returns the cached curriculum, in its order. */
export function useExercises(): readonly Exercise[] {
  return useListExercisesQuery(undefined, { refetchOnMountOrArgChange: false }).data ?? [];
}

/** Returns an exercise of the cached list, and the one after it in the curriculum. */
export function useExercise(exerciseId: string): { exercise?: Exercise; nextExercise?: Exercise } {
  const exercises = useExercises();
  const index = exercises.findIndex(({ id }) => id === exerciseId);
  return index < 0 ? {} : { exercise: exercises[index], nextExercise: exercises[index + 1] };
}
