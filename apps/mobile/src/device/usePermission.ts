import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PermissionStatus } from './deviceServices';
import { useDeviceServices } from './DeviceServicesContext';

type PermissionState = {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, unless the user has answered it before. */
  request: () => void;
  /** Opens the system settings when the prompt can no longer be shown. */
  requestOrOpenSettings: () => void;
};

export function usePermission(serviceName: 'camera' | 'notifications'): PermissionState {
  const services = useDeviceServices();
  const { foreground, links } = services;
  const { permission } = services[serviceName];
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', serviceName],
    queryFn: permission.getStatus,
  });
  const { mutate: request } = useMutation({
    mutationFn: permission.request,
    onSettled: () => refetch(),
  });

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => foreground.subscribe(() => void refetch()), [foreground, refetch]);

  return {
    status,
    request: () => request(),
    requestOrOpenSettings: () =>
      status === 'denied' ? void links.openSystemSettings() : request(),
  };
}
