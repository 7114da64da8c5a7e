// A live region has to exist before its text changes, and React Native Web has none of its own.
const region = document.createElement('div');
region.id = 'announcer';
region.setAttribute('aria-live', 'assertive');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function announce(message: string): void {
  region.replaceChildren(document.createTextNode(message));
}
