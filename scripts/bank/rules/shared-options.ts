import { choiceItems, repeats, type Rule } from './rule';

export const sharedOptions: Rule = (material) =>
  repeats(
    choiceItems(material).filter(
      ({ form }) => form === 'missing-sentences' || form === 'word-bank',
    ),
    (item) => `${item.passageId} ${item.answers[0]}`,
    (first) => `${first.answers[0]} is already the answer to ${first.id}`,
  );
