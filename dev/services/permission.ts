import type { Permission, PermissionState } from '@/services/device.service';

/**
 * A system permission, kept in localStorage under `dev.permission.<name>`. The prompt is
 * answered with the value of `dev.permission.<name>.answer`, `granted` by default.
 */
export const createPermission = (name: string): Permission => {
  const key = `dev.permission.${name}`;
  const getPermission = async () =>
    (localStorage.getItem(key) ?? 'undetermined') as PermissionState;

  return {
    getPermission,
    requestPermission: async () => {
      if (['undetermined', 'denied'].includes(await getPermission())) {
        localStorage.setItem(
          key,
          localStorage.getItem(`${key}.answer`) ?? 'granted',
        );
      }
      return getPermission();
    },
  };
};
