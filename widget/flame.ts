import type { Palette } from '@/constants/palette';

export function flameSvg({ flame, heroButton }: Palette): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <path fill="${flame}" d="M22 2c9 5 12 12 11 19l5-5c3 5 4 9 4 13 0 10-8 17-18 17S6 39 6 29C6 18 21 15 22 2z"/>
    <path fill="${heroButton}" d="M24 24c4 4 8 8 8 13a8 7 0 0 1-16 0c0-5 5-8 8-13z"/>
  </svg>`;
}
