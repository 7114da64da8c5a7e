/** A live region has to exist before its text changes, so public/index.html holds it. */
export function announce(message: string): void {
  document.getElementById('announcer')?.replaceChildren(message);
}
