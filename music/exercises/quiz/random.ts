// A stored seed must give the same questions again: a change here needs a new `GRADER_VERSION`.
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

import { getItem } from "../../arrays";

export interface Random {
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const pickIndex = (items: readonly unknown[]): number =>
    uniformInt(generator, 0, items.length - 1);
  return {
    pickItem: (items) => getItem(items, pickIndex(items)),
    shuffleItems(items) {
      const remainingItems = [...items];
      return items.flatMap(() => remainingItems.splice(pickIndex(remainingItems), 1));
    },
  };
}
