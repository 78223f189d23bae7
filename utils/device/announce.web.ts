// react-native-web drops announcements, so a live region speaks them.
const region = document.createElement('div');
region.setAttribute('role', 'log');
region.style.cssText =
  'position:fixed;width:1px;height:1px;top:0;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function announce(message: string): void {
  region.replaceChildren(message);
}
