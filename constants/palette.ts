/** Every colour of the app. Each role is also a Tailwind colour: `bg-card`, `text-rightInk`. */
const light = {
  page: '#FFFFFF',
  finishPage: '#F9FAF5',
  card: '#FFFFFF',
  quiet: '#F3F4F6',
  outline: '#E5E7EB',
  field: '#FAFAFA',
  fieldEdge: '#6B7280',
  ink: '#171717',
  soft: '#6B7280',
  /** Secondary text on a quiet or tinted fill, where `soft` is too faint. */
  quietInk: '#525252',
  action: '#2E7D32',
  onAction: '#FFFFFF',
  accent: '#256427',
  danger: '#DC2626',
  right: '#F0FDF4',
  rightEdge: '#22C55E',
  rightInk: '#15803D',
  wrong: '#FEF2F2',
  wrongEdge: '#EF4444',
  wrongInk: '#B91C1C',
  hint: '#FFFBEB',
  hintEdge: '#FDE68A',
  hintInk: '#B45309',
  info: '#EFF6FF',
  infoEdge: '#BFDBFE',
  infoInk: '#1D4ED8',
  picked: '#FEFCE8',
  pickedEdge: '#FACC15',
  peach: '#FFF5E6',
  flame: '#F97316',
  amber: '#F59E0B',
  /** Text and icons on pastel, yellow or orange, which stay light in dark mode. */
  onPastel: '#171717',
  heroPill: '#064E3B',
  heroButton: '#FACC15',
  onHeroButton: '#064E3B',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Colour = keyof typeof light;
export type Palette = Record<Colour, string>;

const dark: Palette = {
  ...light,
  page: '#0C0E0D',
  finishPage: '#0C0E0D',
  card: '#131614',
  quiet: '#1A1D1C',
  outline: '#2A2E2C',
  field: '#1A1D1C',
  fieldEdge: '#6B7270',
  ink: '#F0F2F1',
  soft: '#9AA39E',
  quietInk: '#B4BCB8',
  accent: '#4ADE80',
  right: '#143615',
  rightEdge: '#4ADE80',
  rightInk: '#86EFAC',
  wrong: '#450A0A',
  wrongInk: '#FCA5A5',
  hint: '#1A1D1C',
  hintEdge: '#92400E',
  hintInk: '#FBBF24',
  info: '#1A1D1C',
  infoEdge: '#3B82F6',
  infoInk: '#BFDBFE',
  picked: '#2B2508',
  peach: '#2A1B0C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };

export const GRADIENTS = {
  hero: ['#047857', '#065F46'],
  xp: ['#4ADE80', '#2E7D32'],
  reward: ['#FBBF24', '#F97316'],
  tasks: ['#FCE7F3', '#FBCFE8'],
  flashcards: ['#FFEDD5', '#FED7AA'],
  listening: ['#CFFAFE', '#A5F3FC'],
  writing: ['#EDE9FE', '#DDD6FE'],
  exam: ['#DBEAFE', '#BFDBFE'],
  duel: ['#FEF3C7', '#FDE68A'],
  mistakes: ['#DCFCE7', '#BBF7D0'],
} as const;

export type Gradient = keyof typeof GRADIENTS;

/** Light to dark. `onPastel` reads on the first four and `onAction` on the last. */
export const GREENS = ['#DCFCE7', '#BBF7D0', '#86EFAC', '#4ADE80', '#2E7D32'];
