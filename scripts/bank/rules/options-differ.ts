import { normalise } from '@/domain/matching/normalise';
import { choiceItems, faultsIn, type Rule } from './rule';

export const optionsDiffer: Rule = (material) =>
  faultsIn(choiceItems(material), ({ options }) =>
    options
      .filter((option, index) => options.map(normalise).indexOf(normalise(option)) < index)
      .map((option) => `"${option}" is offered twice`),
  );
