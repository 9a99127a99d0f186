import type * as en from "../en";
import type { Translation } from "../translation";

export const scorePicker: Translation<typeof en.scorePicker> = {
  search: "Chercher une partition",
  empty: "Aucune partition trouvée.",
  openFailed: "Impossible d’ouvrir cette partition.",
};
