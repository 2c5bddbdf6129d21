import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Button, Card, CardHeader, Footnote, IconTile } from '../../components';
import { usePermission } from '../../device/usePermission';
import { useAccount } from '../../sync';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { getWeekdayName } from './weekdays';

export function ReminderCard(): ReactElement | null {
  const { isRecapEnabled, recapWeekday } = useAccount().settings;
  const updateSettings = useUpdateSettings();
  const permission = usePermission('notifications');
  const schedule = `every ${getWeekdayName(recapWeekday)} at 9:00`;

  function enableReminder(): void {
    updateSettings({ isRecapEnabled: true });
    permission.requestOrOpenSettings();
  }

  if (permission.status === undefined) {
    return null;
  }
  if (isRecapEnabled && permission.status === 'granted') {
    return (
      <Footnote icon={Bell} align="center">
        We’ll notify you {schedule}
      </Footnote>
    );
  }
  const isDenied = permission.status === 'denied';
  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={Bell} size="small" />}
        title="Get your recap each week"
        subtitle={isDenied ? 'Notifications are off for this app' : `One notification, ${schedule}`}
      />
      <Button
        label={isDenied ? 'Open phone settings' : 'Notify me'}
        variant="tonal"
        isCompact
        onPress={enableReminder}
      />
    </Card>
  );
}
