import type { ColorName } from "@/constants/colors";
import type { TrendName } from "@/utils/scoreTrends";

export function getTrendColor(name: TrendName): ColorName {
  return name === "all" ? "textPrimary" : name;
}
