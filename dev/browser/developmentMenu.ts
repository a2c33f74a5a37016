import { showErrorToast } from '@/services/feedback';
import type { MenuAction } from '../menuActions';

export function mountDevelopmentMenu(actions: MenuAction[]): void {
  const menu = Object.assign(document.createElement('select'), { id: 'development-menu' });
  menu.append(
    ...['Dev menu', ...actions.map(({ name }) => name)].map((label) => Object.assign(new Option(), { label })),
  );
  menu.addEventListener('change', () => {
    Promise.resolve(actions[menu.selectedIndex - 1].run()).catch(showErrorToast);
    menu.selectedIndex = 0;
  });
  document.body.append(menu);
}
