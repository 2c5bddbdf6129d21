import { SIGN_IN_CODE_RESEND_SECONDS } from '@inventory/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Text } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { createThemedStyles } from '../../theme';

const MS_PER_SECOND = 1000;

/** Reads the clock on each tick, because timers are suspended while the user is in their mail app. */
function useRemainingSeconds(durationSeconds: number): number {
  const { getCurrentTime } = useDeviceServices();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const startTimeMs = getCurrentTime().getTime();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((getCurrentTime().getTime() - startTimeMs) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [durationSeconds, getCurrentTime]);

  return remainingSeconds;
}

type ResendCodeButtonProps = { isLoading: boolean; onPress: () => void };

/** Shows a countdown from when it mounts, and then the button. */
export function ResendCodeButton(buttonProps: ResendCodeButtonProps): ReactElement {
  const styles = useStyles();
  const seconds = useRemainingSeconds(SIGN_IN_CODE_RESEND_SECONDS);

  if (seconds === 0) {
    return <Button label="Send a new code" variant="text" {...buttonProps} />;
  }
  return (
    <Text color="textSecondary" align="center" isTabular style={styles.countdown}>
      Send a new code in 0:{String(seconds).padStart(2, '0')}
    </Text>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.lg },
}));
