import { ask, type IconName } from '../../components/kit';
import { i18n } from '../../i18n';

const ICONS = {
  publish: 'flag-outline',
  publishAgain: 'flag-outline',
  manage: 'people-outline',
  edit: 'create-outline',
  testRun: 'walk-outline',
  qrSheet: 'qr-code-outline',
  duplicate: 'copy-outline',
  archive: 'archive-outline',
  restore: 'arrow-undo-outline',
  delete: 'trash-outline',
  exportXml: 'code-download-outline',
  exportGpx: 'download-outline',
} satisfies Record<string, IconName>;

type MenuEntries = Partial<Record<keyof typeof ICONS, false | (() => unknown)>>;

/** Shows the entries that have an action, in the order given, and runs the chosen one. */
export async function showMenu(
  title: string,
  message: string,
  entries: MenuEntries,
): Promise<void> {
  const options = (Object.keys(entries) as (keyof MenuEntries)[]).flatMap((name) => {
    const value = entries[name];
    const look = name === 'delete' ? ('danger' as const) : undefined;
    return value ? { value, look, label: i18n.t(`courses.menu.${name}`), icon: ICONS[name] } : [];
  });
  (await ask({ title, message, options }))?.();
}
