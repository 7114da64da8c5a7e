import type { Material } from '../material';
import { fingerprint, isSameItem, RELEASED_FILE } from '../released';
import { ownWording } from '../wording';
import { faultsIn, type Place, type Rule } from './rule';

/** Everything of ours that a learner's progress can hang on. */
export function fingerprinted(material: Material): (Place & { print: string })[] {
  const passages = new Map(material.passages.map((passage) => [passage.id, passage]));
  const printed = ({ path, id }: Place, wording: string): Place & { print: string } => ({
    path,
    id,
    print: fingerprint(wording),
  });
  return [
    ...material.items.map((item) =>
      printed(item, ownWording(item, passages.get(item.passageId ?? ''))),
    ),
    ...material.flashcards.map((card) => printed(card, card.term)),
    ...material.topics.map((topic) => printed(topic, [topic.text, ...topic.points].join(' '))),
  ];
}

export const releasedIds: Rule = (material) => {
  const { ids, retired } = material.released;
  const prints = new Map(Object.entries(ids));
  const current = fingerprinted(material);
  const present = new Set(current.map(({ id }) => id));
  const dropped = material.isWhole ? [...prints.keys()].filter((id) => !present.has(id)) : [];
  return [
    ...faultsIn(current, ({ id, print }) => [
      Object.hasOwn(retired, id) && 'this id was retired; use a new one',
      !isSameItem(prints.get(id) ?? print, print) &&
        `this id was released for a different item; use a new id, or run "bank release --rewrite ${id}"`,
    ]),
    ...dropped.map((id) => ({
      path: RELEASED_FILE,
      id,
      message: `this released id is gone; put it back, or run "bank release --retire ${id}"`,
    })),
  ];
};
