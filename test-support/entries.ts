export const entry = (id, more = {}) => ({
  id,
  group: id,
  taskType: 5,
  source: 'original',
  skill: 'passive',
  isGap: false,
  needsBooklet: false,
  needsRecording: false,
  ...more,
});

export const manyEntries = (count, more = () => ({})) =>
  Array.from({ length: count }, (_, index) => entry(`i${index}`, more(index)));
