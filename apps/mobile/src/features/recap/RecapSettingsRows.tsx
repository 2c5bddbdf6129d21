import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ListRow, OptionSheet, useSheet } from '../../components';
import { usePermission } from '../../device/usePermission';
import { useAccount } from '../../sync';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { getWeekdayName, WEEKDAY_OPTIONS } from './weekdays';

const PERMISSION_ADVICE = {
  undetermined: 'Allow them to get your recap here',
  denied: 'Turn them on in your phone’s settings',
};

export function RecapSettingsRows(): ReactElement {
  const { isRecapEnabled, recapWeekday } = useAccount().settings;
  const updateSettings = useUpdateSettings();
  const permission = usePermission('notifications');
  const weekdaySheet = useSheet();

  function toggleRecap(): void {
    updateSettings({ isRecapEnabled: !isRecapEnabled });
    if (!isRecapEnabled) {
      permission.request();
    }
  }

  return (
    <>
      <ListRow
        icon={Bell}
        title="Weekly recap"
        accessory="switch"
        isChecked={isRecapEnabled}
        onPress={toggleRecap}
      />
      {isRecapEnabled && permission.status && permission.status !== 'granted' && (
        <ListRow
          icon={BellOff}
          iconTone="warning"
          title="Notifications are off"
          subtitle={PERMISSION_ADVICE[permission.status]}
          onPress={permission.requestOrOpenSettings}
        />
      )}
      <ListRow
        icon={CalendarDays}
        title="Recap day"
        value={getWeekdayName(recapWeekday)}
        onPress={weekdaySheet.open}
      />
      <OptionSheet
        {...weekdaySheet.props}
        title="Recap day"
        subtitle="It arrives at 9:00 and covers the week before."
        options={WEEKDAY_OPTIONS}
        value={recapWeekday}
        onChange={(weekday) => updateSettings({ recapWeekday: weekday })}
      />
    </>
  );
}
