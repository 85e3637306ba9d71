const SPACE_ACTIVATED_ROLES = ['switch', 'radio', 'tab', 'menuitem'];
const MENU_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Adds the keys that ARIA expects of these roles; react-native-web gives them only Enter. */
export function enableKeyboardControls(): void {
  document.addEventListener('keydown', (event) => {
    const { target, key } = event;
    if (!(target instanceof HTMLElement) || target.role === null) return;
    const menuStep = MENU_STEPS[key];
    if (key === ' ' && SPACE_ACTIVATED_ROLES.includes(target.role)) {
      event.preventDefault();
      target.click();
    } else if (menuStep && target.role === 'menuitem') {
      event.preventDefault();
      const items = Array.from(document.querySelectorAll<HTMLElement>('[role=menuitem]'));
      items.at((items.indexOf(target) + menuStep) % items.length)?.focus();
    }
  });
}
