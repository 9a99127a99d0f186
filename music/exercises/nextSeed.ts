import type { ExercisePrompt } from "@/types/resources";

/**
 * Returns the seed of the least recently used variant. `recentSeeds` lists, oldest first, those
 * that this phone submitted or showed a fix for; `attemptCount` includes other phones' attempts.
 */
export function chooseNextSeed(
  prompt: ExercisePrompt,
  attemptCount: number,
  recentSeeds: readonly number[],
): number {
  const firstUnusedSeed = Math.max(attemptCount, ...recentSeeds.map((seed) => seed + 1));
  if (prompt.kind !== "partWriting") {
    return firstUnusedSeed;
  }
  const variantCount = prompt.transpositions.length;
  const recentVariants = recentSeeds.map((seed) => seed % variantCount);
  const lastUseIndices = prompt.transpositions.map((_, offset) =>
    recentVariants.lastIndexOf((firstUnusedSeed + offset) % variantCount),
  );
  return firstUnusedSeed + lastUseIndices.indexOf(Math.min(...lastUseIndices));
}
