import { parseKey } from "./key";
import { formatNoteName } from "./noteNames";
import { joinReadings, splitReadings } from "./progression";

/**
 * Rewrites an analysis label the French way: `vi=G:ii6` becomes `VI=Sol:II`. Degrees are upper
 * case, and the figures beside them carry the quality and inversion.
 */
export function formatFrenchLabel(label: string): string {
  return joinReadings(
    splitReadings(label).map(({ keyName, numeral }) => ({
      keyName: keyName && formatFrenchKeyName(keyName),
      numeral: numeral
        .replace(/[oø+\d]/g, "")
        .replace(/[iv]/g, (letter) => letter.toUpperCase())
        .replace("Cad", "V")
        .replace("Ger", "All"),
    })),
  );
}

function formatFrenchKeyName(keyName: string): string {
  const { tonic, mode } = parseKey(keyName);
  const name = formatNoteName(tonic, "solfege");
  return mode === "major" ? name.charAt(0).toUpperCase() + name.slice(1) : name;
}
